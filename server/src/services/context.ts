import type { Logger } from 'pino';
import type { Sequelize, Transaction } from 'sequelize';

import type { ChangeListener } from '../database/changeListener';
import type { PermissionHolder } from '../domain/permissions';
import type { Business } from '../models/Business';
import type { Mailer } from './mail/mailer';
import type { TrackedChange } from './sync/changeLog';

export interface Clock {
  now(): Date;
}

export interface AppContext {
  database: Sequelize;
  changeListener: ChangeListener;
  mailer: Mailer;
  clock: Clock;
  logger: Logger;
}

export interface UserContext extends AppContext {
  user: { id: string; name: string; email: string };
  sessionId: string;
}

export interface ActorBranch {
  id: string;
  name: string;
  code: string;
  timeZone: string;
  active: boolean;
}

/** The staff member on whose behalf a service runs. */
export interface Actor extends PermissionHolder {
  staffId: string;
  businessId: string;
  active: boolean;
  /** The branches that this actor may see: all of them for an Owner. */
  branches: ActorBranch[];
}

export interface ActorContext extends AppContext {
  actor: Actor;
}

export type StaffContext = UserContext & ActorContext;

export interface ReadContext extends ActorContext {
  transaction: Transaction;
  business: Business;
  now: Date;
}

/** Holds the lock on `business`, so no other write to that business runs meanwhile. */
export interface WriteContext extends ReadContext {
  changes: TrackedChange[];
}
