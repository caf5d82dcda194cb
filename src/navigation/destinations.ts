import type { Role } from '@domain/enums';

import type { IconName } from '@/components/ui';

export const DESTINATION_GROUPS = ['daily', 'records', 'business', 'personal'] as const;

interface DestinationDefinition {
  name: string;
  icon: IconName;
  activeIcon: IconName;
  /** Its section on the More screen. The sidebar omits the personal group. */
  group: (typeof DESTINATION_GROUPS)[number] | null;
}

/** The top-level screens, in menu order. */
export const DESTINATIONS = [
  { name: 'Home', icon: 'home-outline', activeIcon: 'home', group: 'daily' },
  { name: 'Sell', icon: 'cart-outline', activeIcon: 'cart', group: 'daily' },
  { name: 'Transactions', icon: 'receipt-outline', activeIcon: 'receipt', group: 'daily' },
  { name: 'Bookings', icon: 'calendar-outline', activeIcon: 'calendar', group: 'daily' },
  { name: 'Clinic', icon: 'medkit-outline', activeIcon: 'medkit', group: 'daily' },
  { name: 'Rooms', icon: 'bed-outline', activeIcon: 'bed', group: 'daily' },
  { name: 'Customers', icon: 'people-outline', activeIcon: 'people', group: 'records' },
  { name: 'Pets', icon: 'paw-outline', activeIcon: 'paw', group: 'records' },
  { name: 'Catalog', icon: 'pricetags-outline', activeIcon: 'pricetags', group: 'records' },
  { name: 'Stock', icon: 'cube-outline', activeIcon: 'cube', group: 'records' },
  { name: 'Cash', icon: 'wallet-outline', activeIcon: 'wallet', group: 'business' },
  { name: 'Reports', icon: 'stats-chart-outline', activeIcon: 'stats-chart', group: 'business' },
  { name: 'Staff', icon: 'id-card-outline', activeIcon: 'id-card', group: 'business' },
  { name: 'Settings', icon: 'settings-outline', activeIcon: 'settings', group: 'business' },
  { name: 'Account', icon: 'person-outline', activeIcon: 'person', group: 'personal' },
  { name: 'SyncStatus', icon: 'sync-outline', activeIcon: 'sync', group: 'personal' },
  { name: 'More', icon: 'grid-outline', activeIcon: 'grid', group: null },
] as const satisfies readonly DestinationDefinition[];

export type Destination = (typeof DESTINATIONS)[number];
export type DestinationName = Destination['name'];

export const ROLE_TABS: Record<Role, readonly DestinationName[]> = {
  owner: ['Home', 'Sell', 'Bookings', 'Reports', 'More'],
  cashier: ['Home', 'Sell', 'Bookings', 'Customers', 'More'],
  doctor: ['Home', 'Bookings', 'Clinic', 'Pets', 'More'],
  groomer: ['Home', 'Bookings', 'Rooms', 'More'],
  inventory: ['Home', 'Catalog', 'Stock', 'More'],
};
