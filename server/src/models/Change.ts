import { DataTypes, Model } from 'sequelize';
import type { InferAttributes, InferCreationAttributes, Sequelize } from 'sequelize';

import type { RecordType } from '../domain/records';

export class Change extends Model<InferAttributes<Change>, InferCreationAttributes<Change>> {
  declare businessId: string;
  declare recordType: RecordType;
  declare recordId: string;
  declare version: number;
  declare branchId: string | null;
  declare retainUntil: string | null;
}

export function initChange(sequelize: Sequelize): void {
  Change.init(
    {
      businessId: { type: DataTypes.UUID, primaryKey: true },
      recordType: { type: DataTypes.TEXT, primaryKey: true },
      recordId: { type: DataTypes.TEXT, primaryKey: true },
      version: DataTypes.BIGINT,
      branchId: DataTypes.UUID,
      retainUntil: DataTypes.DATEONLY,
    },
    { sequelize, tableName: 'changes' },
  );
}
