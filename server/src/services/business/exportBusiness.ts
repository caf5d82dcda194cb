import { DataTypes, type Model, type ModelStatic } from 'sequelize';

import { selectBatches } from '../../database/cursor';
import { toMajorUnits } from '../../domain/money';
import { AuditEntry } from '../../models/AuditEntry';
import { Booking } from '../../models/Booking';
import { Branch } from '../../models/Branch';
import { Business } from '../../models/Business';
import { CashCategory } from '../../models/CashCategory';
import { CashEntry } from '../../models/CashEntry';
import { Charge } from '../../models/Charge';
import { Customer } from '../../models/Customer';
import { Device } from '../../models/Device';
import { DoctorFee } from '../../models/DoctorFee';
import { DoctorSlot } from '../../models/DoctorSlot';
import { FeeEntry } from '../../models/FeeEntry';
import { Item } from '../../models/Item';
import { ItemComponent } from '../../models/ItemComponent';
import { MedicalAttachment } from '../../models/MedicalAttachment';
import { PackageCredit } from '../../models/PackageCredit';
import { Payment } from '../../models/Payment';
import { Pet } from '../../models/Pet';
import { Photo } from '../../models/Photo';
import { Prescription } from '../../models/Prescription';
import { RejectedMutation } from '../../models/RejectedMutation';
import { ReplacedPrice } from '../../models/ReplacedPrice';
import { ReplacedTaxSettings } from '../../models/ReplacedTaxSettings';
import { Room } from '../../models/Room';
import { Sale } from '../../models/Sale';
import { SaleLine } from '../../models/SaleLine';
import { Shift } from '../../models/Shift';
import { Staff } from '../../models/Staff';
import { StockLevel } from '../../models/StockLevel';
import { StockMovement } from '../../models/StockMovement';
import { Visit } from '../../models/Visit';
import { VisitNote } from '../../models/VisitNote';
import type { ReadContext } from '../context';
import { encodeCsv, type CsvColumn } from '../export/csv';
import { encodeZip, type ZipEntry } from '../export/zip';

type TableRow = Record<string, unknown>;

/** Everything that users entered. Accounts, invites and sync bookkeeping are left out. */
const EXPORTED_MODELS: ModelStatic<Model>[] = [
  Business,
  Branch,
  Staff,
  Device,
  AuditEntry,
  ReplacedTaxSettings,
  RejectedMutation,
  Item,
  ItemComponent,
  ReplacedPrice,
  StockLevel,
  StockMovement,
  Customer,
  Pet,
  Room,
  DoctorSlot,
  Booking,
  Visit,
  VisitNote,
  Prescription,
  MedicalAttachment,
  Charge,
  DoctorFee,
  FeeEntry,
  Sale,
  SaleLine,
  Payment,
  PackageCredit,
  Shift,
  CashCategory,
  CashEntry,
];

const INTERNAL_COLUMNS = ['business_id', 'user_id', 'version', 'last_unit_cost'];
const FEE_VALUE_COLUMNS = ['value', 'fee_value'];

const README_TEXT = `Each CSV file is one kind of record. A column ending in _id names a row of another file.
Amounts are in the business's currency, in major units; inside JSON cells they are in minor units.
Times are UTC, except a booking's or slot's start and end, which are the branch's own time.
A photo_url of /photos/<id> is the file photos/<id> in this archive.
`;

function createColumn(
  name: string,
  isAmountColumn: boolean,
  currencyExponent: number,
): CsvColumn<TableRow> {
  return {
    header: name,
    isNumeric: isAmountColumn,
    getValue(row) {
      const value = row[name];
      if (typeof value === 'number') {
        const isFixedFee = row.fee_type === 'fixed' && FEE_VALUE_COLUMNS.includes(name);
        return isAmountColumn || isFixedFee ? toMajorUnits(value, currencyExponent) : value;
      }
      if (value === null || value instanceof Date || typeof value === 'string') return value;
      return JSON.stringify(value);
    },
  };
}

function createTableEntry(context: ReadContext, model: ModelStatic<Model>): ZipEntry {
  const { business } = context;
  const columns = Object.values(model.getAttributes()).flatMap(({ field, type, primaryKey }) => {
    if (!field || INTERNAL_COLUMNS.includes(field)) return [];
    // Apart from keys, every BIGINT column holds an amount.
    const isAmountColumn = type instanceof DataTypes.BIGINT && !primaryKey;
    return createColumn(field, isAmountColumn, business.currencyExponent);
  });

  const scopeColumn = model === Business ? 'id' : 'business_id';
  const sql = `SELECT * FROM ${model.tableName} WHERE ${scopeColumn} = $businessId`;
  return {
    name: `${model.tableName}.csv`,
    chunks: encodeCsv(columns, selectBatches<TableRow>(context, sql, { businessId: business.id })),
  };
}

async function* listEntries(context: ReadContext): AsyncGenerator<ZipEntry> {
  const { business, transaction } = context;
  yield { name: 'README.txt', chunks: [README_TEXT] };
  for (const model of EXPORTED_MODELS) yield createTableEntry(context, model);

  // One at a time: a batch of photos would not fit in constant memory.
  const photoIds = await Photo.findAll({
    attributes: ['id'],
    where: { businessId: business.id },
    raw: true,
    transaction,
  });
  for (const { id } of photoIds) {
    const photo = await Photo.findByPk(id, { transaction, rejectOnEmpty: true });
    const extension = photo.contentType.replace('image/', '');
    yield { name: `photos/${id}.${extension}`, chunks: [photo.content] };
  }
}

export function exportBusiness(context: ReadContext): AsyncIterable<Uint8Array> {
  return encodeZip(listEntries(context));
}
