export const BRANCHES = [
  {
    name: 'Kemang',
    code: 'KMG',
    address: 'Jl. Kemang Raya 18, South Jakarta',
    salesShare: 0.5,
    cashier: 'Putri Ayu',
    doctors: ['Dr Sari Anjani', 'Dr Bima Hartono'],
    groomer: 'Rina Kusuma',
  },
  {
    name: 'Bintaro',
    code: 'BTR',
    address: 'Jl. Bintaro Utama 7, South Tangerang',
    salesShare: 0.3,
    cashier: 'Eko Prasetyo',
    doctors: ['Dr Lina Tan'],
    groomer: 'Yoga Pratama',
  },
  {
    name: 'Pluit',
    code: 'PLT',
    address: 'Jl. Pluit Karang 42, North Jakarta',
    salesShare: 0.2,
    cashier: 'Nadia Halim',
    doctors: ['Dr Arif Gunawan'],
    groomer: 'Wulan Sari',
  },
] as const;

export const ROOMS = [
  { name: 'Cat condo 1', type: 'Cat', capacity: 1, dailyRate: 110_000 },
  { name: 'Cat condo 2', type: 'Cat', capacity: 1, dailyRate: 110_000 },
  { name: 'Dog suite 1', type: 'Dog', capacity: 1, dailyRate: 180_000 },
  { name: 'Dog suite 2', type: 'Dog', capacity: 2, dailyRate: 180_000 },
  { name: 'Recovery ward', type: 'Ward', capacity: 4, dailyRate: 150_000 },
];

export const FIRST_NAMES = [
  'Dewi',
  'Andi',
  'Citra',
  'Budi',
  'Intan',
  'Fajar',
  'Melati',
  'Hendra',
  'Laras',
  'Rizky',
  'Sinta',
  'Kevin',
  'Tiara',
  'Dimas',
  'Clara',
  'Yusuf',
  'Anisa',
];

export const LAST_NAMES = [
  'Lestari',
  'Saputra',
  'Wibowo',
  'Siregar',
  'Kurniawan',
  'Salim',
  'Nugroho',
  'Permata',
  'Hakim',
  'Tanjung',
  'Rahayu',
];

export const BREEDS = [
  { species: 'Dog', breed: 'Beagle', weightKg: 11.5 },
  { species: 'Cat', breed: 'Domestic shorthair', weightKg: 4.1 },
  { species: 'Cat', breed: 'Persian', weightKg: 4.4 },
  { species: 'Dog', breed: 'Toy poodle', weightKg: 3.8 },
  { species: 'Cat', breed: 'British shorthair', weightKg: 5.2 },
  { species: 'Dog', breed: 'Golden retriever', weightKg: 28 },
  { species: 'Dog', breed: 'Shih tzu', weightKg: 6.2 },
];

export const PET_ALERTS = [
  'Allergic to penicillin',
  'Nervous with dryers',
  'Chicken allergy',
  'May bite when paws are touched',
];
