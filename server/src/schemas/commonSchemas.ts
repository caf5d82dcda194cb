import { z } from 'zod';

import { idField } from '../domain/fields';

export const idParams = z.object({ id: idField });
export type IdParams = z.infer<typeof idParams>;

export const idResponse = z.object({ id: z.string() }).meta({ id: 'IdResponse' });
export type IdResponse = z.infer<typeof idResponse>;

export const errorResponse = z
  .object({ code: z.string(), message: z.string(), details: z.record(z.string(), z.unknown()) })
  .meta({ id: 'ErrorResponse' });

/** A query parameter written as `true` or `false`. */
export const booleanParameter = z.enum(['true', 'false']).transform((text) => text === 'true');
