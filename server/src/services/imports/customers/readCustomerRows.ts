import { normalizeSpecies } from '../../../domain/customers/species';
import type { PetSex } from '../../../domain/enums';
import { emailField } from '../../../domain/fields';
import type { CustomerField } from '../../../domain/imports/importFields';
import { LIMITS } from '../../../domain/limits';
import { petWeightField } from '../../../domain/mutations/customerMutations';
import type { RecordOf } from '../../../domain/records';
import type { CellReader } from '../CellReader';
import type { SheetRow } from '../sheet/sheetRows';

const SEX_NAMES: Record<PetSex, string[]> = {
  male: ['m', 'jantan', 'maleneutered', 'neuteredmale', 'mn'],
  female: ['f', 'betina', 'femalespayed', 'spayedfemale', 'fs'],
  unknown: ['u', 'tidakdiketahui'],
};
const CONSENT_NAMES = {
  yes: ['y', 'true', '1', 'ya', 'subscribed', 'unknown'],
  no: ['n', 'false', '0', 'tidak', 'unsubscribed', 'bounced'],
};
const PET_DETAIL_FIELDS = ['species', 'breed', 'sex', 'birthDate', 'weightKg', 'alerts'] as const;

type Reader = CellReader<CustomerField>;

/** An undefined value is an empty cell. */
export type CustomerValues = Partial<Omit<RecordOf<'customer'>, 'id' | 'createdAt'>> & {
  name: string;
};
export type PetValues = Partial<Omit<RecordOf<'pet'>, 'id'>> & { name: string };

export interface CustomerRow extends SheetRow {
  id?: string;
  values: CustomerValues;
  petId?: string;
  pet?: PetValues;
}

function readEmail(reader: Reader, row: SheetRow): string | undefined {
  const text = reader.readText(row, 'email');
  return text && (emailField.safeParse(text).data ?? reader.report(row, 'email', 'invalid_email'));
}

function readCustomer(reader: Reader, row: SheetRow): CustomerValues {
  const parts = [reader.readText(row, 'name'), reader.readText(row, 'lastName')];
  const name = parts.filter(Boolean).join(' ');
  if (reader.isEmpty(row, 'name') && !name) reader.report(row, 'name', 'required');
  if (name.length > LIMITS.nameLength) reader.report(row, 'name', 'too_long');

  // Another program's consent column can add the "no marketing" mark, but never removes it.
  const hasDeclined = reader.readChoice(row, 'acceptsMarketing', CONSENT_NAMES) === 'no';
  return {
    name,
    phone: reader.readCode(row, 'phone'),
    email: readEmail(reader, row),
    notes: reader.readText(row, 'notes', LIMITS.noteLength),
    noMarketing: hasDeclined || reader.readBoolean(row, 'noMarketing'),
  };
}

function readWeight(reader: Reader, row: SheetRow): number | undefined {
  const rules = { max: LIMITS.qty, maxDecimals: 3, units: ['kg'] };
  // Other programs write an unknown weight as zero.
  const weightKg = reader.readNumber(row, 'weightKg', rules)?.toNumber() || undefined;
  const isValid = weightKg === undefined || petWeightField.safeParse(weightKg).success;
  return isValid ? weightKg : reader.report(row, 'weightKg', 'out_of_range');
}

function readPet(reader: Reader, row: SheetRow, today: string): PetValues | undefined {
  if (reader.isEmpty(row, 'petName')) {
    const hasDetails = PET_DETAIL_FIELDS.some((field) => !reader.isEmpty(row, field));
    if (hasDetails && reader.hasColumn('petName')) reader.report(row, 'petName', 'required');
    return undefined;
  }

  const species = reader.readText(row, 'species');
  return {
    name: reader.readText(row, 'petName') ?? '',
    species: species && normalizeSpecies(species),
    breed: reader.readText(row, 'breed'),
    sex: reader.readChoice(row, 'sex', SEX_NAMES),
    birthDate: reader.readPastDate(row, 'birthDate', today),
    weightKg: readWeight(reader, row),
    alerts: reader.readText(row, 'alerts', LIMITS.noteLength),
    deceased: reader.readBoolean(row, 'deceased'),
  };
}

export function readCustomerRow(reader: Reader, row: SheetRow, today: string): CustomerRow {
  reader.checkRow(row);
  return {
    ...row,
    id: reader.readText(row, 'id')?.toLowerCase(),
    values: readCustomer(reader, row),
    petId: reader.readText(row, 'petId')?.toLowerCase(),
    pet: readPet(reader, row, today),
  };
}
