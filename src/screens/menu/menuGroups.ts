import type { IconName } from '@/components/ui/AppIcon';
import type { Role } from '@/models/session';
import type { RootRoutes } from '@/navigation/types';

interface MenuEntry {
  route: keyof RootRoutes;
  icon: IconName;
  /** Omitted if every role sees the entry. */
  roles?: Role[];
}

const MANAGING_ROLES: Role[] = ['manager', 'admin'];

// Orders and Delivery notes each appear here for the roles that lack them as a tab.
const MENU_GROUPS = [
  {
    name: 'purchasing',
    entries: [
      { route: 'DeliveryNotes', icon: 'receipt-long', roles: MANAGING_ROLES },
      { route: 'Orders', icon: 'local-shipping', roles: ['staff'] },
      { route: 'Suppliers', icon: 'storefront' },
    ],
  },
  {
    name: 'stock',
    entries: [
      { route: 'StockCounts', icon: 'fact-check' },
      { route: 'Movements', icon: 'swap-vert' },
      { route: 'Transfers', icon: 'sync-alt' },
      { route: 'LotTrace', icon: 'manage-search' },
    ],
  },
  {
    name: 'spreadsheets',
    entries: [
      { route: 'ImportProducts', icon: 'upload-file', roles: MANAGING_ROLES },
      { route: 'ExportRecords', icon: 'file-download' },
    ],
  },
  {
    name: 'account',
    entries: [
      { route: 'Centers', icon: 'domain', roles: ['admin'] },
      { route: 'Settings', icon: 'settings' },
    ],
  },
] as const satisfies { name: string; entries: MenuEntry[] }[];

function isVisibleTo(role: Role, { roles }: MenuEntry): boolean {
  return roles?.includes(role) ?? true;
}

export function getMenuGroups(role: Role) {
  return MENU_GROUPS.map(({ name, entries }) => ({
    name,
    entries: entries.filter((entry) => isVisibleTo(role, entry)),
  }));
}
