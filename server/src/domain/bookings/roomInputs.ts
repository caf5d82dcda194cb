import { z } from 'zod';

import { amountField, idField, nameField, shortTextField } from '../fields';

const MAX_ROOM_CAPACITY = 999;

export const roomFields = z.object({
  name: nameField,
  type: shortTextField,
  capacity: z.int().min(1).max(MAX_ROOM_CAPACITY),
  dailyRate: amountField,
});

export const roomInput = roomFields.partial({ type: true }).extend({
  /** With an id, a repeated request creates one room. */
  id: idField.optional(),
  branchId: idField,
});
export type RoomInput = z.infer<typeof roomInput>;

export const roomChangesInput = roomFields.extend({ archived: z.boolean() }).partial();
export type RoomChangesInput = z.infer<typeof roomChangesInput>;
