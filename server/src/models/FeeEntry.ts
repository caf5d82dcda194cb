import { DataTypes, Model } from 'sequelize';
import type {
  CreationOptional,
  InferAttributes,
  InferCreationAttributes,
  Sequelize,
} from 'sequelize';

import type { FeeEntryKind, FeeType } from '../domain/enums';

export class FeeEntry extends Model<InferAttributes<FeeEntry>, InferCreationAttributes<FeeEntry>> {
  declare id: CreationOptional<string>;
  declare businessId: string;
  declare branchId: string;
  declare businessDate: string;
  declare kind: FeeEntryKind;
  declare doctorId: string;
  declare chargeId: string;
  declare serviceId: string;
  declare serviceName: string;
  declare feeType: FeeType;
  declare feeValue: number;
  declare amount: number;
  declare actorId: string;
  declare createdAt: Date;
}

export function initFeeEntry(sequelize: Sequelize): void {
  FeeEntry.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      businessId: DataTypes.UUID,
      branchId: DataTypes.UUID,
      businessDate: DataTypes.DATEONLY,
      kind: DataTypes.TEXT,
      doctorId: DataTypes.UUID,
      chargeId: DataTypes.UUID,
      serviceId: DataTypes.UUID,
      serviceName: DataTypes.TEXT,
      feeType: DataTypes.TEXT,
      feeValue: DataTypes.DECIMAL,
      amount: DataTypes.BIGINT,
      actorId: DataTypes.UUID,
      createdAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'fee_entries' },
  );
}
