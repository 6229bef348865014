import type { Lot } from '@/models/stock';

export function getLotKey({ lot, expiry_date }: Pick<Lot, 'lot' | 'expiry_date'>): string {
  return `${lot}/${expiry_date}`;
}
