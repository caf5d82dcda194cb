import { CustomerDetailScreen } from '@/screens/customers/CustomerDetailScreen';
import { CustomerFormScreen } from '@/screens/customers/CustomerFormScreen';
import { CustomersScreen } from '@/screens/customers/CustomersScreen';
import { MarketingScreen } from '@/screens/customers/MarketingScreen';
import { PetDetailScreen } from '@/screens/pets/PetDetailScreen';
import { PetFormScreen } from '@/screens/pets/PetFormScreen';
import { PetsScreen } from '@/screens/pets/PetsScreen';

import type { ScreenDefinition } from '../types';

export type CustomersParamList = {
  Customers: undefined;
  CustomerDetail: { customerId: string };
  CustomerForm: { customerId?: string } | undefined;
  Marketing: undefined;
  Pets: undefined;
  PetDetail: { petId: string };
  /** `customerId` is the owner of a new pet. */
  PetForm: { petId?: string; customerId?: string } | undefined;
};

export const customersScreens: ScreenDefinition[] = [
  { name: 'Customers', component: CustomersScreen, path: 'customers', permission: 'viewCustomers' },
  {
    name: 'CustomerDetail',
    component: CustomerDetailScreen,
    path: 'customers/:customerId',
    permission: 'viewCustomers',
  },
  {
    name: 'CustomerForm',
    component: CustomerFormScreen,
    path: 'customers/edit',
    permission: 'manageCustomers',
  },
  {
    name: 'Marketing',
    component: MarketingScreen,
    path: 'marketing',
    section: 'Customers',
    permission: 'exportMarketing',
  },
  { name: 'Pets', component: PetsScreen, path: 'pets', permission: 'viewCustomers' },
  {
    name: 'PetDetail',
    component: PetDetailScreen,
    path: 'pets/:petId',
    permission: 'viewCustomers',
  },
  { name: 'PetForm', component: PetFormScreen, path: 'pets/edit', permission: 'manageCustomers' },
];
