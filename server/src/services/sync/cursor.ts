import { createHash } from 'node:crypto';

import { ValidationError } from '../../domain/errors';
import type { Actor } from '../context';

export interface Cursor {
  /** Changes when the database is restored or the actor's access changes. */
  scopeHash: string;
  /** The last version that the device has. */
  version: number;
  /** The version at which this copy began. Older records are not in it, so need no removal. */
  baseVersion: number;
  /** Milliseconds since 1970. */
  issuedAt: number;
}

const CURSOR_PATTERN = /^([0-9a-f]{16})\.(\d{1,15})\.(\d{1,15})\.(\d{1,15})$/;

export function encodeCursor({ scopeHash, version, baseVersion, issuedAt }: Cursor): string {
  return [scopeHash, version, baseVersion, issuedAt].join('.');
}

export function decodeCursor(since: string): Cursor {
  const [, scopeHash, version, baseVersion, issuedAt] = CURSOR_PATTERN.exec(since) ?? [];
  if (!scopeHash) {
    throw new ValidationError('invalid_cursor', 'since is not a cursor that GET /sync returned');
  }
  return {
    scopeHash,
    version: Number(version),
    baseVersion: Number(baseVersion),
    issuedAt: Number(issuedAt),
  };
}

export function hashScope(actor: Actor, databaseEpoch: string): string {
  // An Owner's copy gains a new branch through ordinary changes.
  const branchIds = actor.role === 'owner' ? [] : actor.branches.map(({ id }) => id).sort();
  const scope = [databaseEpoch, actor.staffId, actor.role, actor.permissionOverrides, branchIds];
  return createHash('sha256').update(JSON.stringify(scope)).digest('hex').slice(0, 16);
}
