import { randomUUID } from 'node:crypto';

import type { Attributes } from 'sequelize';

import { CUSTOMER_DEFAULTS, PET_DEFAULTS } from '../../../domain/customers/customerDefaults';
import { groupBy } from '../../../domain/groupBy';
import { LIMITS } from '../../../domain/limits';
import type { Customer } from '../../../models/Customer';
import type { Pet } from '../../../models/Pet';
import type { ImportAction } from '../../../schemas/importSchemas';
import type { ReadContext } from '../../context';
import type { ProblemList } from '../ProblemList';
import { getNameKey, hasChanges, pickChanges } from '../recordChanges';
import { CustomerIndex } from './CustomerIndex';
import type { CustomerRow, CustomerValues, PetValues } from './readCustomerRows';

export type CustomerAttributes = Attributes<Customer>;
export type PetAttributes = Attributes<Pet>;

export interface RecordPlan<Row> {
  action: ImportAction;
  /** The record as it is after the import. */
  record: Row;
}

export interface CustomerPlan extends RecordPlan<CustomerAttributes> {
  rowNumber: number;
  pets: RecordPlan<PetAttributes>[];
}

/** A stored or new record, with what the file's rows say about it so far. */
interface CustomerDraft {
  base: CustomerAttributes;
  isStored: boolean;
  rowNumber?: number;
  values: Partial<CustomerValues>;
  pets: RecordPlan<PetAttributes>[];
}

function planRecord<Row extends object>(
  base: Row,
  isStored: boolean,
  values: Partial<Row>,
): RecordPlan<Row> {
  const changes = pickChanges(base, values);
  const storedAction = hasChanges(changes) ? 'update' : 'unchanged';
  return { action: isStored ? storedAction : 'create', record: { ...base, ...changes } };
}

/** A customer has a row for each pet. The first value stays, but no note or opt-out is lost. */
function mergeValues(
  earlier: Partial<CustomerValues>,
  later: CustomerValues,
): Partial<CustomerValues> {
  const merged = { ...pickChanges({}, later), ...earlier };
  if (later.noMarketing) merged.noMarketing = true;
  if (earlier.notes && later.notes && !earlier.notes.includes(later.notes)) {
    merged.notes = `${earlier.notes}\n${later.notes}`;
  }
  return merged;
}

/** Matches a file's rows with the stored customers and pets, and with each other. */
export class CustomerPlanner {
  private readonly draftsById = new Map<string, CustomerDraft>();
  private readonly draftsByContact = new CustomerIndex<CustomerDraft>();
  private readonly usedDrafts = new Set<CustomerDraft>();
  private readonly petsById: Map<string, PetAttributes>;
  private readonly petsByKey: Map<string, PetAttributes[]>;
  private readonly rowNumbersByPet = new Map<string, number>();

  constructor(
    private readonly context: ReadContext,
    private readonly problems: ProblemList,
    stored: { customers: CustomerAttributes[]; pets: PetAttributes[] },
  ) {
    for (const base of stored.customers) {
      const draft = { base, isStored: true, values: {}, pets: [] };
      this.draftsById.set(base.id, draft);
      this.draftsByContact.add(base, draft);
    }
    this.petsById = new Map(stored.pets.map((pet) => [pet.id, pet]));
    this.petsByKey = groupBy(stored.pets, (pet) => getPetKey(pet.customerId, pet.name));
  }

  addRow(row: CustomerRow): void {
    const draft = this.resolveCustomer(row);
    const pet = draft && row.pet && this.planPet(row, row.pet, draft.base.id);
    if (!draft || !this.problems.isValidRow(row)) return;

    const values = mergeValues(draft.values, row.values);
    if ((values.notes?.length ?? 0) > LIMITS.noteLength) {
      this.problems.add({ rowNumber: row.rowNumber, code: 'too_long', column: 'notes' });
      return;
    }
    draft.values = values;
    draft.rowNumber ??= row.rowNumber;
    if (pet) draft.pets.push(pet);
    if (row.id) this.draftsById.set(row.id, draft);
    this.draftsByContact.add(row.values, draft);
    this.usedDrafts.add(draft);
  }

  listPlans(): CustomerPlan[] {
    return [...this.usedDrafts].map(({ base, isStored, values, pets, rowNumber = 0 }) => ({
      ...planRecord<CustomerAttributes>(base, isStored, values),
      rowNumber,
      pets,
    }));
  }

  private resolveCustomer({ id, values, rowNumber }: CustomerRow): CustomerDraft | undefined {
    const identifiedDraft = id && this.draftsById.get(id);
    if (identifiedDraft) return identifiedDraft;

    // An id of another business matches nothing here, but still tells its rows from other rows.
    const [match, rival] = this.draftsByContact
      .findAll(values)
      .filter((draft) => !id || !this.usedDrafts.has(draft));
    if (rival) {
      this.problems.add({ rowNumber, code: 'ambiguous_match', value: values.name });
      return undefined;
    }
    const base = { ...CUSTOMER_DEFAULTS, ...this.createIdentity(), name: values.name };
    return match ?? { base, isStored: false, values: {}, pets: [] };
  }

  private planPet(
    { petId, rowNumber }: CustomerRow,
    values: PetValues,
    customerId: string,
  ): RecordPlan<PetAttributes> | undefined {
    const key = getPetKey(customerId, values.name);
    const identifiedPet = this.petsById.get(petId ?? '');
    const [stored, rival] = identifiedPet ? [identifiedPet] : (this.petsByKey.get(key) ?? []);
    if (rival) {
      this.problems.add({ rowNumber, code: 'ambiguous_match', value: values.name });
      return undefined;
    }

    const identity = stored?.id ?? petId ?? key;
    const earlierRowNumber = this.rowNumbersByPet.get(identity);
    if (earlierRowNumber) {
      this.problems.add({ rowNumber, code: 'duplicate_row', value: String(earlierRowNumber) });
      return undefined;
    }
    this.rowNumbersByPet.set(identity, rowNumber);

    const base = stored ?? {
      ...PET_DEFAULTS,
      ...this.createIdentity(),
      name: values.name,
      customerId,
    };
    return planRecord<PetAttributes>(base, stored !== undefined, { ...values, customerId });
  }

  private createIdentity(): Pick<PetAttributes, 'id' | 'businessId' | 'createdAt'> {
    return { id: randomUUID(), businessId: this.context.business.id, createdAt: this.context.now };
  }
}

function getPetKey(customerId: string, name: string): string {
  return `${customerId}/${getNameKey(name)}`;
}
