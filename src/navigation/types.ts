import type { Permission } from '@domain/permissions';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import type { DestinationName } from './destinations';
import type { AccountParamList } from './features/account';
import type { BookingsParamList } from './features/bookings';
import type { CashParamList } from './features/cash';
import type { CatalogParamList } from './features/catalog';
import type { ClinicParamList } from './features/clinic';
import type { CustomersParamList } from './features/customers';
import type { DashboardParamList } from './features/dashboard';
import type { ImportsParamList } from './features/imports';
import type { PosParamList } from './features/pos';
import type { ReportsParamList } from './features/reports';
import type { SettingsParamList } from './features/settings';
import type { StaffParamList } from './features/staff';
import type { StockParamList } from './features/stock';
import type { SyncParamList } from './features/sync';
import type { TransactionsParamList } from './features/transactions';

/** Params appear in the URL, so they are ids and other short strings. */
export type AppParamList = AccountParamList &
  BookingsParamList &
  CashParamList &
  CatalogParamList &
  ClinicParamList &
  CustomersParamList &
  DashboardParamList &
  ImportsParamList &
  PosParamList &
  ReportsParamList &
  SettingsParamList &
  StaffParamList &
  StockParamList &
  SyncParamList &
  TransactionsParamList & { More: undefined };

export type RouteName = keyof AppParamList;

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<AppParamList, Name>;

export interface ScreenDefinition {
  name: RouteName;
  /** Takes no props, or the ScreenProps of its route. */
  component: (props: never) => ReactNode;
  /** The URL pattern, such as `customers/:customerId`. Other params go in the query string. */
  path: string;
  /** The destination below it when a link opens it. Defaults to the first segment of `path`. */
  section?: DestinationName;
  /** Converts params that are not strings when they are read from a URL. */
  parse?: Record<string, (value: string) => unknown>;
  /** The screen exists only for users who hold this permission, or any one of these. */
  permission?: Permission | readonly Permission[];
}

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends AppParamList {}
  }
}
