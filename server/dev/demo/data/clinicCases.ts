import type { BodySystem } from '../../../src/domain/clinic/examination';

export interface ClinicCase {
  weight: number;
  service: string;
  anamnesis: string;
  findings: Partial<Record<BodySystem, string>>;
  diagnosis: string;
  treatment: string;
  extraService?: string;
  prescription: { item: string; qty: number; dosage: string };
}

export const OUTPATIENT_CASES: ClinicCase[] = [
  {
    weight: 5,
    service: 'Vaccination',
    anamnesis: 'Due for the yearly booster. Eating and playing as usual.',
    findings: {},
    diagnosis: 'Healthy',
    treatment: 'Booster given. Next dose in 12 months.',
    prescription: { item: 'Rabies vaccine', qty: 1, dosage: 'Once, under the skin' },
  },
  {
    weight: 4,
    service: 'Consultation',
    anamnesis: 'Shaking the head and scratching the left ear for five days.',
    findings: { ears: 'Left canal red, with brown discharge' },
    diagnosis: 'Otitis externa',
    treatment: 'Ear flushed. Recheck in 10 days.',
    prescription: { item: 'Ear drops 15 ml', qty: 1, dosage: '3 drops twice a day for 7 days' },
  },
  {
    weight: 4,
    service: 'Consultation',
    anamnesis: 'Licking paws and belly, worse at night. Food changed last month.',
    findings: { skin: 'Redness between the toes and on the belly' },
    diagnosis: 'Allergic dermatitis',
    treatment: 'Elimination diet for 8 weeks.',
    prescription: { item: 'Itch relief capsule', qty: 10, dosage: '1 capsule a day with food' },
  },
  {
    weight: 3,
    service: 'Consultation',
    anamnesis: 'Soft stool for two days. No vomiting. Still drinking.',
    findings: { digestive: 'Mild discomfort on palpation' },
    diagnosis: 'Acute colitis',
    treatment: 'Bland diet for 3 days.',
    extraService: 'Blood panel',
    prescription: { item: 'Metronidazole 250 mg', qty: 10, dosage: 'Half a tablet twice a day' },
  },
  {
    weight: 2,
    service: 'Dental scaling',
    anamnesis: 'Bad breath, and chews on one side.',
    findings: { mouth: 'Heavy tartar on the upper premolars; gums inflamed' },
    diagnosis: 'Periodontal disease, stage 2',
    treatment: 'Scaled and polished under sedation.',
    prescription: { item: 'Meloxicam 1 mg', qty: 4, dosage: '1 tablet a day after food' },
  },
];

export const INPATIENT_CASE: ClinicCase = {
  weight: 1,
  service: 'Consultation',
  anamnesis: 'Vomiting since yesterday and refusing food.',
  findings: { general: 'Lethargic, about 7% dehydrated', digestive: 'Tense abdomen' },
  diagnosis: 'Acute gastroenteritis',
  treatment: 'Admitted for fluids and observation.',
  extraService: 'IV fluids',
  prescription: { item: 'Metronidazole 250 mg', qty: 10, dosage: 'Half a tablet twice a day' },
};

export const PROGRESS_NOTES = [
  'No vomiting overnight. Fluids continue. Took a little water.',
  'Brighter today. Ate half of a bland meal.',
  'Eating normally, and the stool is formed.',
];
