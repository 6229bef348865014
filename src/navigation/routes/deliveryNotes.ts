import { DeliveryNotesScreen } from '@/screens/deliveryNotes/DeliveryNotesScreen';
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
  DeliveryNotes: DeliveryNotesScreen,
  NewDeliveryNote: NewNoteScreen,
  NoteVerification: NoteVerificationScreen,
};

export { DeliveryNotesScreen as DeliveryNotesTabScreen };
