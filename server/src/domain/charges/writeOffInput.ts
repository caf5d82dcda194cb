import { z } from 'zod';

import { nameField } from '../fields';

export const writeOffInput = z.object({ reason: nameField });
export type WriteOffInput = z.infer<typeof writeOffInput>;
