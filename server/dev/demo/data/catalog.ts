import type { ServiceCategory } from '../../../src/domain/enums';

/** `weight` is the item's relative share of counter sales; 0 makes it dead stock. */
type ProductRow = [name: string, category: string, price: number, cost: number, weight: number];

export const PRODUCTS: ProductRow[] = [
  ['Salmon adult cat food 2 kg', 'Cat food', 185_000, 128_000, 12],
  ['Tuna pouch 85 g', 'Cat food', 12_500, 8_200, 14],
  ['Kitten chicken 1.5 kg', 'Cat food', 148_000, 101_000, 6],
  ['Urinary care cat food 2 kg', 'Cat food', 325_000, 231_000, 4],
  ['Puppy kibble 3 kg', 'Dog food', 240_000, 166_000, 7],
  ['Lamb and rice adult 7 kg', 'Dog food', 520_000, 372_000, 6],
  ['Beef stew can 400 g', 'Dog food', 38_000, 25_500, 7],
  ['Senior dog food 3 kg', 'Dog food', 265_000, 184_000, 3],
  ['Chicken jerky 100 g', 'Treats', 32_000, 17_000, 10],
  ['Dental sticks, 7 pack', 'Treats', 45_000, 26_000, 6],
  ['Creamy cat treats, 4 pack', 'Treats', 27_000, 15_500, 8],
  ['Clumping litter 10 L', 'Litter', 68_000, 42_000, 12],
  ['Tofu litter 7 L', 'Litter', 85_000, 54_000, 6],
  ['Flea spot-on, cat', 'Health', 95_000, 58_000, 5],
  ['Flea and tick chew, dog', 'Health', 175_000, 116_000, 4],
  ['Salmon oil 150 ml', 'Health', 110_000, 64_000, 3],
  ['Oatmeal shampoo 250 ml', 'Coat care', 72_000, 39_000, 4],
  ['Slicker brush', 'Coat care', 58_000, 27_000, 2],
  ['Rope toy', 'Toys', 45_000, 19_000, 3],
  ['Feather wand', 'Toys', 28_000, 11_000, 3],
  ['Reflective collar', 'Accessories', 65_000, 29_000, 2],
  ['Steel bowl 500 ml', 'Accessories', 48_000, 22_000, 2],
  ['Travel carrier, medium', 'Accessories', 385_000, 228_000, 1],
  ['Dog raincoat, large', 'Accessories', 165_000, 92_000, 0],
  ['Hamster wheel', 'Toys', 78_000, 41_000, 0],
];

type DrugRow = [name: string, unit: string, price: number, cost: number];

export const DRUGS: DrugRow[] = [
  ['Amoxicillin 250 mg', 'tablet', 8_000, 3_100],
  ['Meloxicam 1 mg', 'tablet', 9_500, 3_600],
  ['Metronidazole 250 mg', 'tablet', 6_000, 1_900],
  ['Cetirizine 10 mg', 'tablet', 4_000, 1_200],
  ['Prednisolone 5 mg', 'tablet', 5_000, 1_500],
  ['Ear drops 15 ml', 'bottle', 120_000, 68_000],
  ['Rabies vaccine', 'dose', 175_000, 88_000],
  ['Deworming tablet', 'tablet', 35_000, 16_000],
];

type ServiceRow = [name: string, category: ServiceCategory, price: number, durationMin: number];

export const SERVICES: ServiceRow[] = [
  ['Consultation', 'clinic', 200_000, 30],
  ['Vaccination', 'clinic', 120_000, 30],
  ['Dental scaling', 'clinic', 650_000, 60],
  ['Blood panel', 'clinic', 380_000, 30],
  ['IV fluids', 'clinic', 160_000, 30],
  ['Full groom, small dog', 'groom', 150_000, 90],
  ['Full groom, large dog', 'groom', 260_000, 90],
  ['Bath and dry', 'groom', 95_000, 60],
  ['Nail trim', 'groom', 40_000, 15],
  ['Daily play session', 'hotel', 50_000, 30],
  ['Pick-up and drop-off', 'other', 60_000, 30],
];

export const BUNDLES = [
  { type: 'package', name: 'Five baths', price: 400_000, components: { 'Bath and dry': 5 } },
  {
    type: 'package',
    name: 'Puppy starter care',
    price: 480_000,
    components: { Consultation: 1, Vaccination: 3 },
  },
  {
    type: 'compound',
    name: 'Itch relief capsule',
    price: 9_000,
    components: { 'Cetirizine 10 mg': 0.5, 'Prednisolone 5 mg': 0.5 },
  },
] as const;

export const SUPPLIERS = ['Nusantara Pet Supply', 'Satwa Medika', 'Prima Pakan'];
