import type { Recall, RecallTarget } from '@/models/recalls';

/** Fixed responses for `FakeApi.stub`. The browser flows cover recalls on the real server. */
export function buildRecallTarget(fields: Partial<RecallTarget> = {}): RecallTarget {
  return {
    center_id: 'riverside',
    center_name: 'Riverside Dental',
    product_id: 'gauze',
    product_name: 'Gauze',
    unit: 'pack',
    remaining_quantity: '6',
    withdrawn_quantity: '0',
    is_recalled: false,
    ...fields,
  };
}

export function buildRecall(fields: Partial<Recall> = {}): Recall {
  return {
    id: 'recall-1',
    product_id: 'gauze',
    product_name: 'Gauze',
    lot: 'L1',
    comment: '',
    created_at: '2027-01-11T08:00:00Z',
    created_by_name: 'Marta Ruiz',
    lifted_at: null,
    lifted_by_name: null,
    covered: [
      buildRecallTarget({ remaining_quantity: '0', withdrawn_quantity: '6', is_recalled: true }),
    ],
    uncovered: [],
    ...fields,
  };
}
