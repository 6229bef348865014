import { createAccountState } from './routes/accounts';
import { createAlertState } from './routes/alerts';
import { createDeliveryNoteState } from './routes/deliveryNotes';
import { createOrderState } from './routes/orders';
import { createProductState } from './routes/products';
import { createStockState } from './routes/stock';
import { createSupplierState } from './routes/suppliers';

export function createFakeState() {
  return {
    ...createAccountState(),
    ...createAlertState(),
    ...createDeliveryNoteState(),
    ...createOrderState(),
    ...createProductState(),
    ...createStockState(),
    ...createSupplierState(),
  };
}

export type FakeState = ReturnType<typeof createFakeState>;
