import { ValidationError } from '../errors';
import type { PayloadOf } from '../mutations';
import type { RecordOf } from '../records';

type Prescription = RecordOf<'prescription'>;

/** A prescription has the id of its charge. */
export function buildPrescription(
  { id, visitId, qty, dosage }: PayloadOf<'prescription.add'>,
  item: Pick<RecordOf<'item'>, 'id' | 'type' | 'name' | 'unit'>,
  fields: Pick<Prescription, 'petId' | 'createdAt'>,
): Prescription {
  if (item.type !== 'drug' && item.type !== 'compound') {
    throw new ValidationError(
      'item_not_medicine',
      `item ${item.id} of type ${item.type} cannot be prescribed`,
      { name: item.name },
    );
  }
  return {
    ...fields,
    id,
    visitId,
    itemType: item.type,
    itemId: item.id,
    name: item.name,
    unit: item.unit,
    qty,
    dosage,
  };
}
