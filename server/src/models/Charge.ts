import { DataTypes, Model } from 'sequelize';
import type {
  CreationOptional,
  InferAttributes,
  InferCreationAttributes,
  Sequelize,
} from 'sequelize';

import type { ChargeKind, ChargeReversal, Department } from '../domain/enums';

export class Charge extends Model<InferAttributes<Charge>, InferCreationAttributes<Charge>> {
  declare id: CreationOptional<string>;
  declare businessId: string;
  declare branchId: string;
  declare businessDate: string;
  declare visitId: string | null;
  declare bookingId: string | null;
  declare directSaleId: string | null;
  declare customerId: string | null;
  declare petId: string | null;
  declare kind: ChargeKind;
  declare refId: string;
  declare name: string;
  declare department: Department;
  declare qty: number;
  declare price: number;
  declare doctorId: string | null;
  declare billable: boolean;
  declare paid: CreationOptional<boolean>;
  declare reversal: ChargeReversal | null;
  declare reversalReason: CreationOptional<string>;
  declare createdAt: Date;
}

export function initCharge(sequelize: Sequelize): void {
  Charge.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      businessId: DataTypes.UUID,
      branchId: DataTypes.UUID,
      businessDate: DataTypes.DATEONLY,
      visitId: DataTypes.UUID,
      bookingId: DataTypes.UUID,
      directSaleId: DataTypes.UUID,
      customerId: DataTypes.UUID,
      petId: DataTypes.UUID,
      kind: DataTypes.TEXT,
      refId: DataTypes.UUID,
      name: DataTypes.TEXT,
      department: DataTypes.TEXT,
      qty: DataTypes.DECIMAL,
      price: DataTypes.BIGINT,
      doctorId: DataTypes.UUID,
      billable: DataTypes.BOOLEAN,
      paid: { type: DataTypes.BOOLEAN, defaultValue: false },
      reversal: DataTypes.TEXT,
      reversalReason: { type: DataTypes.TEXT, defaultValue: '' },
      createdAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'charges' },
  );
}
