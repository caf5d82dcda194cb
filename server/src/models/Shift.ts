import { DataTypes, Model } from 'sequelize';
import type {
  CreationOptional,
  InferAttributes,
  InferCreationAttributes,
  Sequelize,
} from 'sequelize';

export class Shift extends Model<InferAttributes<Shift>, InferCreationAttributes<Shift>> {
  declare id: CreationOptional<string>;
  declare businessId: string;
  declare branchId: string;
  declare staffId: string;
  declare deviceId: string;
  declare openedAt: Date;
  declare openingCash: number;
  declare closedAt: Date | null;
  declare closedDate: string | null;
  declare countedCash: number | null;
  declare note: CreationOptional<string>;
  declare reviewedAt: Date | null;
}

export function initShift(sequelize: Sequelize): void {
  Shift.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      businessId: DataTypes.UUID,
      branchId: DataTypes.UUID,
      staffId: DataTypes.UUID,
      deviceId: DataTypes.UUID,
      openedAt: DataTypes.DATE,
      openingCash: DataTypes.BIGINT,
      closedAt: DataTypes.DATE,
      closedDate: DataTypes.DATEONLY,
      countedCash: DataTypes.BIGINT,
      note: { type: DataTypes.TEXT, defaultValue: '' },
      reviewedAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'shifts' },
  );
}
