import { DataTypes, Model } from 'sequelize';
import type {
  CreationOptional,
  InferAttributes,
  InferCreationAttributes,
  Sequelize,
} from 'sequelize';

export class DoctorSlot extends Model<
  InferAttributes<DoctorSlot>,
  InferCreationAttributes<DoctorSlot>
> {
  declare id: CreationOptional<string>;
  declare businessId: string;
  declare branchId: string;
  declare staffId: string;
  declare weekday: number;
  declare start: string;
  declare end: string;
  declare slotMin: number;
}

export function initDoctorSlot(sequelize: Sequelize): void {
  DoctorSlot.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      businessId: DataTypes.UUID,
      branchId: DataTypes.UUID,
      staffId: DataTypes.UUID,
      weekday: DataTypes.SMALLINT,
      start: DataTypes.TEXT,
      end: DataTypes.TEXT,
      slotMin: DataTypes.INTEGER,
    },
    { sequelize, tableName: 'doctor_slots' },
  );
}
