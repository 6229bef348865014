import { api } from '../core/api';
import type { ApiRequest, ServiceContext } from '../core/baseQuery';

export interface DownloadRequest extends Omit<ApiRequest, 'responseType'> {
  fileName: string;
  mimeType: string;
}

export const { useShareDownloadMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    /** Downloads a file with the session's credentials and opens the system's share sheet. */
    shareDownload: build.mutation<null, DownloadRequest>({
      async queryFn({ fileName, mimeType, ...request }, { extra }, _options, baseQuery) {
        const { data, error } = await baseQuery({ ...request, responseType: 'arraybuffer' });
        if (error) return { error };
        const { sharing } = (extra as ServiceContext).device;
        await sharing.shareFile({ name: fileName, mimeType, content: data as ArrayBuffer });
        return { data: null };
      },
    }),
  }),
});
