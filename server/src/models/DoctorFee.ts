import { DataTypes, Model } from 'sequelize';
import type {
  CreationOptional,
  InferAttributes,
  InferCreationAttributes,
  Sequelize,
} from 'sequelize';

import type { FeeType } from '../domain/enums';

export class DoctorFee extends Model<
  InferAttributes<DoctorFee>,
  InferCreationAttributes<DoctorFee>
> {
  declare id: CreationOptional<string>;
  declare businessId: string;
  declare staffId: string;
  declare serviceId: string;
  declare feeType: FeeType;
  declare value: number;
}

export function initDoctorFee(sequelize: Sequelize): void {
  DoctorFee.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      businessId: DataTypes.UUID,
      staffId: DataTypes.UUID,
      serviceId: DataTypes.UUID,
      feeType: DataTypes.TEXT,
      value: DataTypes.DECIMAL,
    },
    { sequelize, tableName: 'doctor_fees' },
  );
}
