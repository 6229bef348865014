import { showToast } from '@/components/dialogs/toast';
import { translateError } from '@/locales/translateError';
import { toApiError } from '@/services/core/apiError';
import { type DownloadRequest, useShareDownloadMutation } from '@/services/entities/downloads';

/** Downloads a file from the server and offers it in the system's share sheet. */
export function useShareDownload() {
  const [shareDownload, { isLoading }] = useShareDownloadMutation();

  async function share(request: DownloadRequest) {
    const { error } = await shareDownload(request);
    if (error) showToast({ message: translateError(toApiError(error)), tone: 'error' });
  }

  return { share, isPending: isLoading };
}
