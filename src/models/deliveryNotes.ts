import type { Schemas } from './api';

export type DeliveryNote = Schemas['DeliveryNoteResponse'];
export type DeliveryNoteSummary = Schemas['DeliveryNoteSummaryResponse'];
export type DeliveryNoteStatus = DeliveryNote['status'];
export type DeliveryNoteLine = Schemas['NoteLineResponse'];
export type LineCheck = DeliveryNoteLine['check'];
export type Attachment = Schemas['AttachmentResponse'];
