import { randomInt } from 'node:crypto';

import { subSeconds } from 'date-fns';

import { executeStatement } from '../../database/queries';
import { ApiError } from '../../domain/errors';
import { Device } from '../../models/Device';
import type { ActorContext, ReadContext, WriteContext } from '../context';
import { findOwnedRow } from '../scope';

// Without I and O, which read as digits on a receipt.
const PREFIX_LETTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ';
const PREFIX_LENGTH = 4;
/** A device polls several times a second, and each update would be a commit. */
const SYNC_TIME_PRECISION_SECONDS = 10;

function generatePrefix(): string {
  return Array.from(
    { length: PREFIX_LENGTH },
    () => PREFIX_LETTERS[randomInt(PREFIX_LETTERS.length)],
  ).join('');
}

/** Prefixes are random: a sequence would be issued twice after a backup is restored. */
export async function registerDevice(context: WriteContext, name: string): Promise<Device> {
  const { business, transaction } = context;
  const devices = await Device.findAll({
    attributes: ['prefix'],
    where: { businessId: business.id },
    transaction,
  });
  const usedPrefixes = new Set(devices.map((device) => device.prefix));

  let prefix = generatePrefix();
  while (usedPrefixes.has(prefix)) prefix = generatePrefix();

  return Device.create(
    {
      businessId: business.id,
      staffId: context.actor.staffId,
      name,
      prefix,
      createdAt: context.now,
    },
    { transaction },
  );
}

export async function getDevice(context: ReadContext, deviceId: string): Promise<Device> {
  const device = await findOwnedRow(context, Device, deviceId);
  if (!device) throw new ApiError(404, 'unknown_device', `deviceId ${deviceId} is not registered`);
  return device;
}

/** Records that the device has no unsent mutation, so reports need not name it as behind. */
export async function markDeviceSynced(context: ActorContext, deviceId: string): Promise<void> {
  const now = context.clock.now();
  await executeStatement(
    context,
    `UPDATE devices SET last_synced_at = $now
     WHERE id = $deviceId AND business_id = $businessId
       AND (last_synced_at IS NULL OR last_synced_at NOT BETWEEN $recentTime AND $now)`,
    {
      now,
      deviceId,
      businessId: context.actor.businessId,
      recentTime: subSeconds(now, SYNC_TIME_PRECISION_SECONDS),
    },
  );
}
