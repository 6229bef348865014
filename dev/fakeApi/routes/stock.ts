import type { Schemas } from '@/models/api';

import { FakeApiError, requireFound } from '../errors';
import {
  allocateQuantity,
  compareFefo,
  getExpiryFlags,
  listBatches,
  listLots,
  sumQuantities,
  type CenterContext,
  type FakeBatch,
} from '../records/batches';
import {
  createBatch,
  describeMovement,
  findReversalError,
  getMovementDate,
  postOperation,
  type FakeMovement,
} from '../records/movements';
import { listProducts, requireProduct } from '../records/products';
import { readQuantity } from '../records/productWrites';
import { defineRoute, paginate, type RouteContext } from '../route';

type ListContext = CenterContext & Pick<RouteContext, 'query'>;

export function createStockState() {
  return { batches: [] as FakeBatch[], movements: [] as FakeMovement[] };
}

/** Applies the filters of `/batches` and `/lots` to the rows of each of the center's products. */
function listStock<Row extends Omit<FakeBatch, 'id'>>(
  context: ListContext,
  listRows: (product: ReturnType<typeof requireProduct>) => Row[],
) {
  const { query } = context;
  const rows = listProducts(context)
    .filter(({ id }) => !query.has('product_id') || query.getAll('product_id').includes(id))
    .flatMap(listRows)
    .filter((row) => !query.has('filter') || getExpiryFlags(context, row.expiry_date).is_expiring);
  return paginate(rows.sort(compareFefo), query);
}

function listCenterMovements({ state, centerId }: CenterContext): FakeMovement[] {
  const productIds = new Set(
    state.products.filter((product) => product.center_id === centerId).map(({ id }) => id),
  );
  return state.movements.filter((movement) => productIds.has(movement.product_id));
}

function matchesQuery(context: ListContext, movement: FakeMovement): boolean {
  const { query } = context;
  const date = getMovementDate(context, movement);
  const isInRange =
    date >= (query.get('start_date') ?? date) && date <= (query.get('end_date') ?? date);
  return (
    isInRange &&
    (['product_id', 'user_id', 'type'] as const).every(
      (name) => !query.has(name) || query.get(name) === movement[name],
    )
  );
}

function listLotBatches(
  context: CenterContext,
  body: Pick<Schemas['DiscardRequest'], 'product_id' | 'lot' | 'expiry_date'>,
): FakeBatch[] {
  return listBatches(context.state, requireProduct(context, body.product_id).id).filter(
    (batch) => batch.lot === (body.lot ?? '') && batch.expiry_date === (body.expiry_date ?? null),
  );
}

export const stockRoutes = [
  defineRoute('get', '/batches', (context) =>
    listStock(context, ({ id }) => listBatches(context.state, id)),
  ),

  defineRoute('get', '/lots', (context) =>
    listStock(context, (product) => listLots(context, product)),
  ),

  defineRoute('get', '/movements', (context) => {
    const movements = listCenterMovements(context).filter((movement) =>
      matchesQuery(context, movement),
    );
    return paginate(
      movements.reverse().map((movement) => describeMovement(context, movement)),
      context.query,
    );
  }),

  defineRoute('get', '/users', ({ state, query }) => {
    const users = Object.values(state.users).map(({ profile }) => ({
      id: profile.user_id,
      display_name: profile.display_name,
    }));
    return paginate(users, query);
  }),

  defineRoute(
    'post',
    '/movements/reversal',
    (context) => {
      const movements = listCenterMovements(context).filter(
        (movement) => movement.operation_id === context.body.operation_id,
      );
      const error = findReversalError(context, requireFound(movements[0]));
      if (error) throw error;
      return postOperation(
        context,
        movements.map((movement) => ({
          batch: requireFound(context.state.batches.find(({ id }) => id === movement.batch_id)),
          quantity: movement.quantity.startsWith('-')
            ? movement.quantity.slice(1)
            : `-${movement.quantity}`,
          reason: 'reversal',
          reversed_movement_id: movement.id,
        })),
      );
    },
    { status: 201 },
  ),

  defineRoute(
    'post',
    '/movements/discard',
    (context) => {
      const { body } = context;
      const allocation = allocateQuantity(
        listLotBatches(context, body),
        readQuantity(body.quantity),
      );
      return postOperation(
        context,
        allocation.map(({ source, quantity }) => ({
          batch: source,
          quantity: `-${quantity}`,
          reason: body.reason,
        })),
      );
    },
    { status: 201 },
  ),

  defineRoute(
    'post',
    '/movements/lot-correction',
    (context) => {
      const { body } = context;
      const batches = listLotBatches(context, body);
      if (batches.length === 0) throw new FakeApiError(404, 'lot_not_found');
      const allocation = allocateQuantity(
        batches,
        readQuantity(body.quantity ?? sumQuantities(batches)),
      );
      return postOperation(
        context,
        allocation.flatMap(({ source, quantity }) => [
          { batch: source, quantity: `-${quantity}`, reason: 'lot_correction' },
          {
            batch: createBatch(body.product_id, body.new_lot, body.new_expiry_date),
            quantity,
            reason: 'lot_correction',
          },
        ]),
      );
    },
    { access: 'manager', status: 201 },
  ),
];
