import { DeliveryNoteListScreen } from '@/screens/deliveryNotes/DeliveryNoteListScreen';
import { NewNoteScreen } from '@/screens/deliveryNotes/NewNoteScreen';
import { NoteVerificationScreen } from '@/screens/deliveryNotes/NoteVerificationScreen';

import type { ScreenMap } from '../types';

export type DeliveryNotesTabParams = { status?: 'pending' } | undefined;

export type DeliveryNoteRoutes = {
  DeliveryNotes: DeliveryNotesTabParams;
  NewDeliveryNote: { orderId?: string } | undefined;
  NoteVerification: { noteId: string; startScanning?: boolean };
};

export const deliveryNoteScreens: ScreenMap<DeliveryNoteRoutes> = {
  DeliveryNotes: DeliveryNoteListScreen,
  NewDeliveryNote: NewNoteScreen,
  NoteVerification: NoteVerificationScreen,
};

export { DeliveryNoteListScreen as DeliveryNotesTabScreen };
