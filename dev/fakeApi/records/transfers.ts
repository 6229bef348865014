import type { Transfer, TransferLine } from '@/models/transfers';

/** Fixed responses for `FakeApi.stub`. The browser flows cover transfers on the real server. */
export function buildTransferLine(fields: Partial<TransferLine> = {}): TransferLine {
  return {
    id: 'line-1',
    product_id: 'sent-gauze',
    product_name: 'Gauze',
    sku: 'GAU-10',
    unit: 'pack',
    lot: 'L1',
    expiry_date: '2027-05-31',
    quantity: '10',
    is_recalled: false,
    match: null,
    ...fields,
  };
}

export function buildTransfer(fields: Partial<Transfer> = {}): Transfer {
  return {
    id: 'transfer-1',
    number: 'TR-0001',
    status: 'in_transit',
    direction: 'outgoing',
    source_center_id: 'riverside',
    source_center_name: 'Riverside Dental',
    destination_center_id: 'northgate',
    destination_center_name: 'Northgate Medical',
    product_names: ['Gauze'],
    created_at: '2027-01-11T08:00:00Z',
    created_by_name: 'Marta Ruiz',
    closed_at: null,
    closed_by_name: null,
    lines: [buildTransferLine()],
    ...fields,
  };
}
