import { z } from 'zod';

const optionalText = z.string().optional().catch(undefined);
const optionalNumber = z.number().optional().catch(undefined);
const line = z.object({ itemId: z.string(), qty: z.number(), price: z.number() });
const textEdits = z.record(z.string(), z.object({ text: z.string().nullable() })).catch({});

const knownFields = z.object({
  id: optionalText,
  petId: optionalText,
  visitId: optionalText,
  number: optionalText,
  name: optionalText,
  total: optionalNumber,
  amount: optionalNumber,
  openingCash: optionalNumber,
  countedCash: optionalNumber,
  lines: z.array(line).optional().catch(undefined),
  texts: textEdits,
  exam: textEdits,
  text: optionalText,
  dosage: optionalText,
  caption: optionalText,
  note: optionalText,
});

export interface PayloadSummary {
  id?: string;
  petId?: string;
  visitId?: string;
  /** A sale's number, or a name. */
  label?: string;
  amount?: number;
  lines: z.infer<typeof line>[];
  /** The free text that the user typed. */
  texts: string[];
}

/** Picks what helps users recognise a write of any type. A rejected payload may be malformed. */
export function summarizePayload(payload: unknown): PayloadSummary {
  const { data: fields } = knownFields.safeParse(payload);
  if (!fields) return { lines: [], texts: [] };

  const { id, petId, visitId } = fields;
  const { data: ownLine } = line.safeParse(payload);
  const editedTexts = [...Object.values(fields.texts), ...Object.values(fields.exam)].map(
    ({ text }) => text,
  );
  const texts = [...editedTexts, fields.text, fields.dosage, fields.caption, fields.note];
  return {
    id,
    petId,
    visitId,
    label: fields.number ?? fields.name,
    amount: fields.total ?? fields.amount ?? fields.openingCash ?? fields.countedCash,
    lines: fields.lines ?? (ownLine ? [ownLine] : []),
    texts: texts.flatMap((text) => text || []),
  };
}
