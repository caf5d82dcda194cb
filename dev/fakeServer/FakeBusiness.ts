import { ApiError, ForbiddenError, NotFoundError } from '@domain/errors';
import {
  mutationDefinitions,
  parseMutationType,
  parsePayload,
  type MutationEnvelope,
} from '@domain/mutations';
import { assertPermission, hasPermission, worksInBranch } from '@domain/permissions';
import { canReceiveRecords } from '@domain/recordAccess';
import type { RecordOf, RecordType } from '@domain/records';
import { v4 as createUuid } from 'uuid';

import type { Schemas, Staff } from '@/api/types';
import type { Device } from '@/sync/DeviceRegistration';
import { RecordDatabase } from '@/sync/RecordDatabase';
import { reduceMutation } from '@/sync/reducers';
import { upsertRecord, type RecordChange } from '@/sync/reducers/reducer';

const PAGE_SIZE = 1_000;

interface VersionedChange extends RecordChange {
  version: number;
}

type FakePage = Omit<Schemas['PullResponse'], 'records'> & { records: unknown[] };

function isVisible(staff: Staff, { type, data }: RecordChange): boolean {
  if (!canReceiveRecords(staff, type)) return false;
  return !data || !('branchId' in data) || worksInBranch(staff, data.branchId);
}

function omitCosts(staff: Staff, { type, data }: RecordChange): unknown {
  if (!data || hasPermission(staff, 'viewCosts')) return data;
  if (type === 'item') return { ...data, cost: undefined };
  return type === 'stock' ? { ...data, value: undefined } : data;
}

/** The records of one business. The app's reducers apply its mutations, and refuse conflicts. */
export class FakeBusiness {
  readonly database = new RecordDatabase();
  /** The accepted mutations, in order. */
  readonly mutations: MutationEnvelope[] = [];
  readonly changeListeners = new Set<() => void>();
  /** The next new mutations are rejected with these errors, one each. */
  readonly plannedRejections: ApiError[] = [];
  /** Change it to imitate a restore from a backup. */
  epoch = 1;
  private version = 0;
  private readonly changesByKey = new Map<string, VersionedChange>();
  readonly deviceIds = new Set<string>();

  constructor(readonly id: string) {}

  putRecord<Type extends RecordType>(type: Type, record: RecordOf<Type>): void {
    this.applyChange(upsertRecord(type, record));
  }

  applyChange(change: RecordChange): void {
    const key = `${change.type}:${change.id}`;
    this.version += 1;
    this.database.applyChange(change);
    // Deleting first keeps the map in version order.
    this.changesByKey.delete(key);
    this.changesByKey.set(key, { ...change, version: this.version });
    for (const listener of this.changeListeners) listener();
  }

  registerDevice(): Device {
    const device = { id: createUuid(), prefix: String.fromCharCode(65 + this.deviceIds.size) };
    this.deviceIds.add(device.id);
    return device;
  }

  pullChanges(staff: Staff, since: string | undefined, now: Date): FakePage {
    const { role, branchIds, permissionOverrides } = staff;
    const scope = JSON.stringify([this.epoch, staff.id, role, branchIds, permissionOverrides]);
    const [cursorScope, cursorVersion] = since ? JSON.parse(since) : [scope, 0];
    const requiresReset = cursorScope !== scope;
    const sinceVersion = requiresReset ? 0 : cursorVersion;

    const changes = Array.from(this.changesByKey.values())
      .filter((change) => change.version > sinceVersion && isVisible(staff, change))
      .slice(0, PAGE_SIZE);
    const version = changes[PAGE_SIZE - 1]?.version ?? this.version;
    return {
      cursor: JSON.stringify([scope, version]),
      hasMore: version < this.version,
      requiresReset,
      scope,
      version,
      serverTime: now.toISOString(),
      records: changes.map((change) => ({
        ...change,
        data: omitCosts(staff, change),
        retainUntil: null,
      })),
    };
  }

  pushMutations(
    staff: Staff,
    deviceId: string,
    mutations: MutationEnvelope[],
    now: Date,
  ): Schemas['PushResponse'] {
    if (!this.deviceIds.has(deviceId)) {
      throw new ApiError(404, 'unknown_device', `deviceId ${deviceId} is not registered`);
    }

    const results: Schemas['MutationResult'][] = [];
    for (const mutation of mutations) {
      try {
        this.applyMutation(staff, deviceId, mutation);
        results.push({ id: mutation.id, status: 200 });
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        results.push({ id: mutation.id, status: error.status, error: error.toBody() });
        if (mutation.offlineCreated || mutation.shownAsSaved) {
          const rejection = { staffId: staff.id, deviceId, error: error.toBody() };
          const rejectedAt = now.toISOString();
          this.putRecord('rejectedMutation', {
            ...mutation,
            ...rejection,
            rejectedAt,
            status: 'pending',
          });
        }
        if (staff.active) break;
      }
    }
    return { version: this.version, results, ...results.find(({ error }) => error)?.error };
  }

  private applyMutation(staff: Staff, deviceId: string, mutation: MutationEnvelope): void {
    if (this.mutations.some(({ id }) => id === mutation.id)) return;
    if (!staff.active) {
      throw new ForbiddenError('staff_deactivated', `staff ${staff.id} is deactivated`);
    }

    const type = parseMutationType(mutation.type);
    assertPermission(staff, mutationDefinitions[type].permission);
    const payload = parsePayload(type, mutation.payload);
    if ('branchId' in payload && payload.branchId) this.assertBranchAccess(staff, payload.branchId);
    const plannedRejection = this.plannedRejections.shift();
    if (plannedRejection) throw plannedRejection;

    const context = { ...mutation, type, payload, staffId: staff.id, deviceId };
    for (const change of reduceMutation(this.database.view, context)) this.applyChange(change);
    this.mutations.push(mutation);
  }

  private assertBranchAccess(staff: Staff, branchId: string): void {
    if (!this.database.view.get('branch', branchId)) throw new NotFoundError('Branch', branchId);
    if (!worksInBranch(staff, branchId)) {
      throw new ForbiddenError('branch_denied', `staff ${staff.id} is not in branch ${branchId}`);
    }
  }
}
