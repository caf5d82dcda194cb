export const CUSTOMER_DEFAULTS = { phone: '', email: null, notes: '', noMarketing: false } as const;

export const PET_DEFAULTS = {
  species: '',
  breed: '',
  sex: 'unknown',
  birthDate: null,
  photoUrl: null,
  weightKg: null,
  alerts: '',
  deceased: false,
} as const;
