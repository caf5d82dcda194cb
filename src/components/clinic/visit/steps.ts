export const STEPS = ['anamnesis', 'vitals', 'exam', 'diagnosis', 'treatment'] as const;
export type Step = (typeof STEPS)[number];
