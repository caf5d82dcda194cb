import { DataTypes, Model } from 'sequelize';
import type {
  CreationOptional,
  InferAttributes,
  InferCreationAttributes,
  Sequelize,
} from 'sequelize';

import type { CashAccount, CashClass, CashEntryType } from '../domain/enums';

export class CashEntry extends Model<
  InferAttributes<CashEntry>,
  InferCreationAttributes<CashEntry>
> {
  declare id: CreationOptional<string>;
  declare businessId: string;
  declare branchId: string;
  declare businessDate: string;
  declare type: CashEntryType;
  declare account: CashAccount;
  declare cashClass: CashClass;
  declare categoryId: string | null;
  declare category: string;
  declare amount: number;
  declare note: CreationOptional<string>;
  declare shiftId: string | null;
  declare doctorId: string | null;
  declare transferId: string | null;
  declare originalEntryId: string | null;
  declare actorId: string;
  declare createdAt: Date;
}

export function initCashEntry(sequelize: Sequelize): void {
  CashEntry.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      businessId: DataTypes.UUID,
      branchId: DataTypes.UUID,
      businessDate: DataTypes.DATEONLY,
      type: DataTypes.TEXT,
      account: DataTypes.TEXT,
      cashClass: DataTypes.TEXT,
      categoryId: DataTypes.UUID,
      category: DataTypes.TEXT,
      amount: DataTypes.BIGINT,
      note: { type: DataTypes.TEXT, defaultValue: '' },
      shiftId: DataTypes.UUID,
      doctorId: DataTypes.UUID,
      transferId: DataTypes.UUID,
      originalEntryId: DataTypes.UUID,
      actorId: DataTypes.UUID,
      createdAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'cash_entries' },
  );
}
