import type { BusinessInput, LoginInput, RegisterInput } from '@domain/accountInputs';
import { getCurrencyExponent } from '@domain/currencies';
import type { Role } from '@domain/enums';
import { ConflictError, ForbiddenError, UnauthorizedError } from '@domain/errors';
import { v4 as createUuid } from 'uuid';

import type { Staff, User } from '@/api/types';

import { FakeBusiness } from './FakeBusiness';

export interface FakeUser extends User {
  password: string;
  membership?: { business: FakeBusiness; staffId: string };
}

export function findStaff({ membership }: FakeUser): Staff | undefined {
  return membership?.business.database.view.get('staff', membership.staffId);
}

export function getMembership(user: FakeUser): { business: FakeBusiness; staff: Staff } {
  const staff = findStaff(user);
  if (!user.membership || !staff) {
    throw new ForbiddenError('no_business', `user ${user.id} belongs to no business`);
  }
  return { business: user.membership.business, staff };
}

export function createBusiness(user: FakeUser, input: BusinessInput, now: Date): object {
  if (user.membership) {
    throw new ConflictError('already_in_business', `user ${user.id} already has a business`);
  }
  const { branch, roundingIncrement = 1, ...settings } = input;
  const business = new FakeBusiness(createUuid());
  const branchId = createUuid();
  const staffId = createUuid();

  business.putRecord('business', {
    ...settings,
    id: business.id,
    currencyExponent: getCurrencyExponent(input.currency),
    roundingIncrement,
    phone: '',
    taxId: '',
    receiptText: '',
    createdAt: now.toISOString(),
  });
  business.putRecord('branch', { address: '', ...branch, id: branchId, active: true });
  business.putRecord('staff', {
    id: staffId,
    name: user.name,
    email: user.email,
    role: 'owner',
    branchIds: [],
    permissionOverrides: {},
    practising: false,
    active: true,
  });
  user.membership = { business, staffId };
  return { business: { id: business.id }, branch: { id: branchId } };
}

export class FakeAccounts {
  private readonly usersByEmail = new Map<string, FakeUser>();
  private readonly usersByToken = new Map<string, FakeUser>();

  /** Returns a session token. */
  registerUser(input: RegisterInput & Partial<FakeUser>): string {
    if (this.usersByEmail.has(input.email)) {
      throw new ConflictError('email_taken', 'email belongs to an existing account');
    }
    this.usersByEmail.set(input.email, { id: createUuid(), ...input });
    return this.logIn(input);
  }

  /** Registers a user as staff in the business of `token`'s user. Returns their token. */
  addColleague(token: string, role: Role, branchIds: string[]): string {
    const { business, staff } = getMembership(this.getUser(token));
    const staffId = createUuid();
    const profile = { name: `Test ${role}`, email: `${staffId}@example.com` };
    business.putRecord('staff', { ...staff, ...profile, id: staffId, role, branchIds });
    return this.registerUser({ ...profile, password: staffId, membership: { business, staffId } });
  }

  logIn({ email, password }: LoginInput): string {
    const user = this.usersByEmail.get(email);
    if (user?.password !== password) {
      throw new UnauthorizedError('invalid_credentials', 'email or password is wrong');
    }
    const token = createUuid();
    this.usersByToken.set(token, user);
    return token;
  }

  logOut(token: string): void {
    this.usersByToken.delete(token);
  }

  getUser(token: string): FakeUser {
    if (!token) throw new UnauthorizedError('missing_token', 'the request has no bearer token');
    const user = this.usersByToken.get(token);
    if (!user) throw new UnauthorizedError('invalid_token', 'the bearer token is unknown');
    return user;
  }

  getActiveUser(token: string): FakeUser {
    const user = this.getUser(token);
    if (findStaff(user)?.active === false) {
      throw new UnauthorizedError('staff_deactivated', `user ${user.id} is deactivated`);
    }
    return user;
  }
}
