import type { Role } from '@domain/enums';

import type { Tone } from '@/theme';

export const ROLE_TONES: Record<Role, Tone> = {
  owner: 'brand',
  cashier: 'info',
  doctor: 'clinic',
  groomer: 'grooming',
  inventory: 'hotel',
};
