import { Op, type Model, type ModelStatic, type WhereOptions } from 'sequelize';

import { hasPermission } from '../../domain/permissions';
import type { RecordType } from '../../domain/records';
import { Booking } from '../../models/Booking';
import { Branch } from '../../models/Branch';
import { CashCategory } from '../../models/CashCategory';
import { CashEntry } from '../../models/CashEntry';
import { Charge } from '../../models/Charge';
import { Customer } from '../../models/Customer';
import { DoctorFee } from '../../models/DoctorFee';
import { DoctorSlot } from '../../models/DoctorSlot';
import { MedicalAttachment } from '../../models/MedicalAttachment';
import { PackageCredit } from '../../models/PackageCredit';
import { Pet } from '../../models/Pet';
import { Prescription } from '../../models/Prescription';
import { RejectedMutation } from '../../models/RejectedMutation';
import { Room } from '../../models/Room';
import { Shift } from '../../models/Shift';
import { Staff } from '../../models/Staff';
import { StockLevel } from '../../models/StockLevel';
import { Visit } from '../../models/Visit';
import { VisitNote } from '../../models/VisitNote';
import { getBookingAccessFilter } from '../bookings/bookingQueries';
import { isEntryVisible, serializeEntry } from '../cash/cashQueries';
import { loadItemRecords } from '../catalog/itemRecords';
import type { ReadContext } from '../context';
import { loadSaleRecords } from '../sales/saleRecords';
import { getBranchIds } from '../scope';

/** Returns the rows among `ids` that the actor may see, without the fields that they may not. */
type RowLoader = (context: ReadContext, ids: string[]) => Promise<{ id: string }[]>;

function findRows<Row extends Model>(
  context: ReadContext,
  model: ModelStatic<Row>,
  filter: WhereOptions,
): Promise<Row[]> {
  const where: WhereOptions = { [Op.and]: [{ businessId: context.business.id }, filter] };
  return model.findAll({ where, raw: true, transaction: context.transaction });
}

function createLoader<Row extends Model & { id: string }>(model: ModelStatic<Row>): RowLoader {
  return (context, ids) => findRows(context, model, { id: ids });
}

const loadStaff: RowLoader = async (context, ids) => {
  const { actor } = context;
  const rows = await findRows(context, Staff, { id: ids });
  if (hasPermission(actor, 'manageBusiness')) return rows;

  const visibleBranchIds = getBranchIds(actor);
  return rows.map((row) => {
    if (row.id === actor.staffId) return row;
    const branchIds = row.branchIds.filter((branchId) => visibleBranchIds.includes(branchId));
    return { ...row, branchIds, email: undefined, permissionOverrides: {} };
  });
};

const loadStock: RowLoader = async (context, ids) => {
  const rows = await findRows(context, StockLevel, { id: ids });
  if (hasPermission(context.actor, 'viewCosts')) return rows;
  return rows.map((row) => ({ ...row, value: undefined }));
};

const loadCashEntries: RowLoader = async (context, ids) => {
  const { actor } = context;
  const rows = await findRows(context, CashEntry, { id: ids });
  return rows.filter((row) => isEntryVisible(actor, row)).map((row) => serializeEntry(actor, row));
};

const loadBookings: RowLoader = (context, ids) =>
  findRows(context, Booking, { id: ids, ...getBookingAccessFilter(context.actor) });

/** Other staff receive their own, which tells their device what the Owner decided. */
const loadRejectedMutations: RowLoader = (context, ids) => {
  const { actor } = context;
  const filter = hasPermission(actor, 'manageBusiness') ? {} : { staffId: actor.staffId };
  return findRows(context, RejectedMutation, { id: ids, ...filter });
};

export const recordSources: Record<RecordType, RowLoader> = {
  business: async ({ business }) => [business],
  branch: createLoader(Branch),
  staff: loadStaff,
  rejectedMutation: loadRejectedMutations,
  item: loadItemRecords,
  stock: loadStock,
  sale: loadSaleRecords,
  packageCredit: createLoader(PackageCredit),
  cashCategory: createLoader(CashCategory),
  cashEntry: loadCashEntries,
  shift: createLoader(Shift),
  customer: createLoader(Customer),
  pet: createLoader(Pet),
  room: createLoader(Room),
  doctorSlot: createLoader(DoctorSlot),
  booking: loadBookings,
  visit: createLoader(Visit),
  visitNote: createLoader(VisitNote),
  prescription: createLoader(Prescription),
  attachment: createLoader(MedicalAttachment),
  charge: createLoader(Charge),
  doctorFee: createLoader(DoctorFee),
};
