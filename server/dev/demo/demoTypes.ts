import type { ItemType, ServiceCategory } from '../../src/domain/enums';
import type { Room } from '../../src/models/Room';
import type { DemoUser, Simulation } from './Simulation';

export interface DemoItem {
  id: string;
  type: ItemType;
  name: string;
  category?: string;
  price: number;
  cost: number;
  serviceCategory?: ServiceCategory;
  durationMin: number;
  /** Relative share of counter sales. */
  weight: number;
}

export interface DemoPet {
  id: string;
  customerId: string;
  species: string;
  weightKg: number;
}

export interface DemoBranch {
  id: string;
  code: string;
  salesShare: number;
  cashier: DemoUser;
  doctors: DemoUser[];
  groomer: DemoUser;
  rooms: Room[];
  pets: DemoPet[];
  /** By item id: the stock at the last count or delivery, less the counter sales since. */
  shelfQtys: Map<string, number>;
  shiftId: string | null;
  /** The sum of its shifts' over and short amounts. */
  drawerDifference: number;
  saleCount: number;
}

export interface Demo {
  simulation: Simulation;
  owner: DemoUser;
  inventory: DemoUser;
  branches: DemoBranch[];
  items: DemoItem[];
  categoryIds: Map<string, string>;
}
