import { Op, type Model, type ModelStatic, type WhereOptions } from 'sequelize';

import { hasPermission, type Permission } from '../../domain/permissions';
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
import { loadItemRecords } from '../catalog/itemRecords';
import type { ReadContext } from '../context';
import { loadSaleRecords } from '../sales/saleRecords';
import { getBranchIds } from '../scope';

/** Returns the rows among `ids` that the actor may see, without the fields that they may not. */
type RowLoader = (context: ReadContext, ids: string[]) => Promise<{ id: string }[]>;

interface RecordSource {
  /** Omitted when every role receives the record. */
  permission?: Permission;
  loadRows: RowLoader;
}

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

/** Other staff receive their own entries: the rest would reveal costs, fees and drawings. */
const loadCashEntries: RowLoader = (context, ids) => {
  const { actor } = context;
  const filter = hasPermission(actor, 'manageCash') ? {} : { actorId: actor.staffId };
  return findRows(context, CashEntry, { id: ids, ...filter });
};

const loadBookings: RowLoader = (context, ids) =>
  findRows(context, Booking, { id: ids, ...getBookingAccessFilter(context.actor) });

export const recordSources: Record<RecordType, RecordSource> = {
  business: { loadRows: async ({ business }) => [business] },
  branch: { loadRows: createLoader(Branch) },
  staff: { loadRows: loadStaff },
  rejectedMutation: { permission: 'manageBusiness', loadRows: createLoader(RejectedMutation) },
  item: { loadRows: loadItemRecords },
  stock: { loadRows: loadStock },
  sale: { permission: 'sell', loadRows: loadSaleRecords },
  packageCredit: { permission: 'viewCustomers', loadRows: createLoader(PackageCredit) },
  cashCategory: { permission: 'sell', loadRows: createLoader(CashCategory) },
  cashEntry: { permission: 'sell', loadRows: loadCashEntries },
  shift: { permission: 'sell', loadRows: createLoader(Shift) },
  customer: { permission: 'viewCustomers', loadRows: createLoader(Customer) },
  pet: { permission: 'viewCustomers', loadRows: createLoader(Pet) },
  room: { permission: 'viewBookings', loadRows: createLoader(Room) },
  doctorSlot: { permission: 'viewBookings', loadRows: createLoader(DoctorSlot) },
  booking: { permission: 'viewBookings', loadRows: loadBookings },
  visit: { permission: 'useMedicalRecords', loadRows: createLoader(Visit) },
  visitNote: { permission: 'useMedicalRecords', loadRows: createLoader(VisitNote) },
  prescription: { permission: 'useMedicalRecords', loadRows: createLoader(Prescription) },
  attachment: { permission: 'useMedicalRecords', loadRows: createLoader(MedicalAttachment) },
  charge: { permission: 'useMedicalRecords', loadRows: createLoader(Charge) },
  doctorFee: { permission: 'manageBusiness', loadRows: createLoader(DoctorFee) },
};
