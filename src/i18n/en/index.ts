import * as account from './account';
import * as bookings from './bookings';
import * as cash from './cash';
import * as catalog from './catalog';
import * as clinic from './clinic';
import * as common from './common';
import * as customers from './customers';
import * as dashboard from './dashboard';
import * as imports from './imports';
import * as navigation from './navigation';
import * as pos from './pos';
import * as reports from './reports';
import * as settings from './settings';
import * as staff from './staff';
import * as stock from './stock';
import * as sync from './sync';
import * as transactions from './transactions';
import * as validation from './validation';

export const en = {
  account: account.messages,
  bookings: bookings.messages,
  cash: cash.messages,
  catalog: catalog.messages,
  clinic: clinic.messages,
  common: common.messages,
  customers: customers.messages,
  dashboard: dashboard.messages,
  imports: imports.messages,
  navigation: navigation.messages,
  pos: pos.messages,
  reports: reports.messages,
  settings: settings.messages,
  staff: staff.messages,
  stock: stock.messages,
  sync: sync.messages,
  transactions: transactions.messages,
  validation: validation.messages,
  errors: {
    ...common.errors,
    ...validation.errors,
    ...account.errors,
    ...bookings.errors,
    ...cash.errors,
    ...catalog.errors,
    ...clinic.errors,
    ...customers.errors,
    ...dashboard.errors,
    ...imports.errors,
    ...pos.errors,
    ...reports.errors,
    ...settings.errors,
    ...staff.errors,
    ...stock.errors,
    ...sync.errors,
    ...transactions.errors,
  },
};
