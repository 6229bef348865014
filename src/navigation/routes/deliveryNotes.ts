import type { ScreenMap } from '../types';

export type DeliveryNoteRoutes = {
  DeliveryNotes: { status?: 'pending' } | undefined;
  NewDeliveryNote: { orderId?: string } | undefined;
  NoteVerification: { noteId: string };
};

export const deliveryNoteScreens: ScreenMap<DeliveryNoteRoutes> = {};

export type DeliveryNotesTabParams = undefined;

export { View as DeliveryNotesTabScreen } from 'react-native';
