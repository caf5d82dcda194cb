import type { ApiError } from '@domain/errors';
import type { Role } from '@domain/enums';
import type { MutationEnvelope } from '@domain/mutations';
import type { PermissionOverrides } from '@domain/permissions';
import { RECORD_TYPES, type RecordOf, type RecordType } from '@domain/records';

import { systemClock, type Clock } from '@/platform/clock';
import { createMutex } from '@/platform/mutex';
import type { SyncOptions } from '@/sync/syncOptions';
import { FAKE_API_URL, FakeServer } from '@dev/fakeServer';
import { FakeBusiness } from '@dev/fakeServer/FakeBusiness';
import type { FakeRoutes } from '@dev/fakeServer/routes';

import { MemoryPhotoStore } from './MemoryPhotoStore';
import { MemoryStorage } from './MemoryStorage';
import { buildRecord, TEST_BRANCH_ID, TEST_BUSINESS_ID, TEST_NOW, TEST_STAFF_ID } from './records';

export const TEST_USER = {
  id: '00000000-0000-4000-8000-0000000000d1',
  name: 'Ayu Pratama',
  email: 'ayu@example.com',
  password: 'correct horse',
};

/** Always reads TEST_NOW. Its timers are real, unless the test fakes them. */
export const fixedClock: Clock = { ...systemClock, now: () => Date.parse(TEST_NOW) };

export interface TestServerOptions {
  role?: Role;
  permissionOverrides?: PermissionOverrides;
  /** A record with a TEST_ id replaces the default business, branch or staff member. */
  records?: { [Type in RecordType]?: readonly RecordOf<Type>[] };
  routes?: FakeRoutes;
  clock?: Clock;
}

/** A fake server that has one business, with TEST_USER signed in. */
export class TestServer extends FakeServer {
  readonly business = new FakeBusiness(TEST_BUSINESS_ID);
  readonly token: string;
  private readonly clock: Clock;

  constructor(options: TestServerOptions = {}) {
    const { role = 'owner', permissionOverrides = {}, records = {}, clock = fixedClock } = options;
    super(clock);
    this.clock = clock;
    Object.assign(this.routes, options.routes);

    const { email } = TEST_USER;
    this.putRecord('business', buildRecord('business', { id: TEST_BUSINESS_ID }));
    this.putRecord('branch', buildRecord('branch', { id: TEST_BRANCH_ID }));
    this.putRecord(
      'staff',
      buildRecord('staff', { id: TEST_STAFF_ID, email, role, permissionOverrides }),
    );
    for (const type of RECORD_TYPES) {
      for (const record of records[type] ?? []) this.putRecord(type, record);
    }

    const membership = { business: this.business, staffId: TEST_STAFF_ID };
    this.token = this.accounts.registerUser({ ...TEST_USER, membership });
  }

  get mutations(): MutationEnvelope[] {
    return this.business.mutations;
  }

  putRecord<Type extends RecordType>(type: Type, record: RecordOf<Type>): void {
    this.business.putRecord(type, record);
  }

  rejectNextMutation(error: ApiError): void {
    this.business.plannedRejections.push(error);
  }

  /** Handles the next push, but its reply never arrives. */
  loseNextPushReply(): void {
    const handlePush = this.routes['POST /sync'];
    if (!handlePush) throw new Error('POST /sync is not a route');
    this.routes['POST /sync'] = (request) => {
      this.routes['POST /sync'] = handlePush;
      handlePush(request);
      throw new TypeError('The reply was lost');
    };
  }

  /** The options for a new device of TEST_USER. */
  createSyncOptions(): SyncOptions & { storage: MemoryStorage } {
    return {
      apiUrl: FAKE_API_URL,
      fetch: this.fetch,
      token: this.token,
      userId: TEST_USER.id,
      businessId: TEST_BUSINESS_ID,
      staffId: TEST_STAFF_ID,
      deviceName: 'Test device',
      storage: new MemoryStorage(),
      photoStore: new MemoryPhotoStore(),
      clock: this.clock,
      runExclusive: createMutex(),
    };
  }
}
