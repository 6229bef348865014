import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import type { Schemas } from '@/models/api';
import type { DeliveryNote, DeliveryNoteStatus, DeliveryNoteSummary } from '@/models/deliveryNotes';

import { api } from '../core/api';
import type { IdempotentRequest } from '../core/baseQuery';
import { type Cursor, cursorPagination, type Page } from '../core/pagination';
import type { PickedFile } from '../device/types';
import { refreshProductsOnSuccess } from './products';

const UPLOAD_TIMEOUT_MS = 120_000;
const LIST_TAG = { type: 'DeliveryNote', id: 'LIST' } as const;
/** Orders list their notes, and Home counts the pending ones. */
const STATUS_TAGS = [LIST_TAG, 'Order', 'Dashboard'] as const;

interface DeliveryNoteFilters {
  status?: DeliveryNoteStatus;
  search?: string;
}

type NoteRequest<Fields = unknown> = { noteId: string } & Fields;
type LineRequest<Fields = unknown> = NoteRequest<{ lineId: string } & Fields>;

interface NoteLifecycle {
  dispatch: ThunkDispatch<{ api: ReturnType<typeof api.reducer> }, unknown, UnknownAction>;
  queryFulfilled: Promise<{ data: DeliveryNote }>;
}

function buildNoteTags({ noteId }: NoteRequest) {
  return [{ type: 'DeliveryNote', id: noteId } as const];
}

/** Shows the note that a write returned. After a failure, the cached note may be out of date. */
async function cacheReturnedNote(
  request: NoteRequest,
  { dispatch, queryFulfilled }: NoteLifecycle,
) {
  try {
    const { data } = await queryFulfilled;
    dispatch(deliveryNotesApi.util.updateQueryData('getDeliveryNote', data.id, () => data));
  } catch {
    dispatch(api.util.invalidateTags(buildNoteTags(request)));
  }
}

const refreshReceivedProducts = refreshProductsOnSuccess((note: DeliveryNote) => [
  ...new Set(note.lines.map((line) => line.product_id)),
]);

const deliveryNotesApi = api.injectEndpoints({
  endpoints: (build) => ({
    getDeliveryNotes: build.infiniteQuery<Page<DeliveryNoteSummary>, DeliveryNoteFilters, Cursor>({
      infiniteQueryOptions: cursorPagination,
      query: ({ queryArg, pageParam }) => ({
        url: '/delivery-notes',
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags: [LIST_TAG],
    }),
    getDeliveryNote: build.query<DeliveryNote, string>({
      query: (noteId) => `/delivery-notes/${noteId}`,
      providesTags: (_note, _error, noteId) => buildNoteTags({ noteId }),
    }),
    createDeliveryNote: build.mutation<
      DeliveryNote,
      IdempotentRequest<Schemas['DeliveryNoteCreateRequest']>
    >({
      query: (request) => ({ url: '/delivery-notes', method: 'POST', ...request }),
      invalidatesTags: STATUS_TAGS,
    }),
    deleteDeliveryNote: build.mutation<null, NoteRequest>({
      query: ({ noteId }) => ({ url: `/delivery-notes/${noteId}`, method: 'DELETE' }),
      invalidatesTags: STATUS_TAGS,
    }),
    addAttachment: build.mutation<unknown, NoteRequest<IdempotentRequest<PickedFile>>>({
      query({ noteId, body: file, idempotencyKey }) {
        const body = new FormData();
        body.append('file', file.formPart);
        const url = `/delivery-notes/${noteId}/attachments`;
        return { url, method: 'POST', body, idempotencyKey, timeout: UPLOAD_TIMEOUT_MS };
      },
      invalidatesTags: (_result, _error, request) => buildNoteTags(request),
    }),
    deleteAttachment: build.mutation<null, NoteRequest<{ attachmentId: string }>>({
      query: ({ noteId, attachmentId }) => ({
        url: `/delivery-notes/${noteId}/attachments/${attachmentId}`,
        method: 'DELETE',
      }),
      invalidatesTags: (_result, _error, request) => buildNoteTags(request),
    }),
  }),
});

/** The writes that answer with the whole note. */
const noteWritesApi = api.injectEndpoints({
  endpoints: (build) => ({
    updateDeliveryNote: build.mutation<
      DeliveryNote,
      NoteRequest<{ body: Schemas['DeliveryNoteUpdateRequest'] }>
    >({
      query: ({ noteId, body }) => ({ url: `/delivery-notes/${noteId}`, method: 'PATCH', body }),
      onQueryStarted: cacheReturnedNote,
      invalidatesTags: STATUS_TAGS,
    }),
    confirmDeliveryNote: build.mutation<
      DeliveryNote,
      NoteRequest<IdempotentRequest<Schemas['NoteConfirmationRequest']>>
    >({
      query: ({ noteId, ...request }) => ({
        url: `/delivery-notes/${noteId}/confirm`,
        method: 'POST',
        ...request,
      }),
      async onQueryStarted(request, lifecycle) {
        await Promise.all([
          cacheReturnedNote(request, lifecycle),
          refreshReceivedProducts(request, lifecycle),
        ]);
      },
      invalidatesTags: STATUS_TAGS,
    }),
    rejectDeliveryNote: build.mutation<DeliveryNote, NoteRequest<{ idempotencyKey: string }>>({
      query: ({ noteId, ...request }) => ({
        url: `/delivery-notes/${noteId}/reject`,
        method: 'POST',
        ...request,
      }),
      onQueryStarted: cacheReturnedNote,
      invalidatesTags: STATUS_TAGS,
    }),
    addNoteLine: build.mutation<
      DeliveryNote,
      NoteRequest<IdempotentRequest<Schemas['NoteLineRequest']>>
    >({
      query: ({ noteId, ...request }) => ({
        url: `/delivery-notes/${noteId}/lines`,
        method: 'POST',
        ...request,
      }),
      onQueryStarted: cacheReturnedNote,
      invalidatesTags: [LIST_TAG],
    }),
    updateNoteLine: build.mutation<
      DeliveryNote,
      LineRequest<{ body: Schemas['NoteLineUpdateRequest'] }>
    >({
      query: ({ noteId, lineId, body }) => ({
        url: `/delivery-notes/${noteId}/lines/${lineId}`,
        method: 'PATCH',
        body,
      }),
      onQueryStarted: cacheReturnedNote,
      invalidatesTags: [LIST_TAG],
    }),
    splitNoteLine: build.mutation<
      DeliveryNote,
      LineRequest<IdempotentRequest<Schemas['NoteLineSplitRequest']>>
    >({
      query: ({ noteId, lineId, ...request }) => ({
        url: `/delivery-notes/${noteId}/lines/${lineId}/split`,
        method: 'POST',
        ...request,
      }),
      onQueryStarted: cacheReturnedNote,
      invalidatesTags: [LIST_TAG],
    }),
    deleteNoteLine: build.mutation<DeliveryNote, LineRequest>({
      query: ({ noteId, lineId }) => ({
        url: `/delivery-notes/${noteId}/lines/${lineId}`,
        method: 'DELETE',
      }),
      onQueryStarted: cacheReturnedNote,
      invalidatesTags: [LIST_TAG],
    }),
  }),
});

export const {
  useGetDeliveryNotesInfiniteQuery,
  useGetDeliveryNoteQuery,
  useCreateDeliveryNoteMutation,
  useDeleteDeliveryNoteMutation,
  useAddAttachmentMutation,
  useDeleteAttachmentMutation,
} = deliveryNotesApi;

export const {
  useUpdateDeliveryNoteMutation,
  useConfirmDeliveryNoteMutation,
  useRejectDeliveryNoteMutation,
  useAddNoteLineMutation,
  useUpdateNoteLineMutation,
  useSplitNoteLineMutation,
  useDeleteNoteLineMutation,
} = noteWritesApi;
