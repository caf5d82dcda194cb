import { DataTypes, Model } from 'sequelize';
import type {
  CreationOptional,
  InferAttributes,
  InferCreationAttributes,
  Sequelize,
} from 'sequelize';

import type { PaymentMethod } from '../domain/enums';

export class Payment extends Model<InferAttributes<Payment>, InferCreationAttributes<Payment>> {
  declare businessId: string;
  declare branchId: string;
  declare businessDate: string;
  declare saleId: string;
  declare paymentIndex: number;
  declare shiftId: string | null;
  declare method: PaymentMethod;
  declare amount: number;
  declare change: number;
  declare netAmount: number;
  declare reference: CreationOptional<string>;
}

export function initPayment(sequelize: Sequelize): void {
  Payment.init(
    {
      businessId: DataTypes.UUID,
      branchId: DataTypes.UUID,
      businessDate: DataTypes.DATEONLY,
      saleId: { type: DataTypes.UUID, primaryKey: true },
      paymentIndex: { type: DataTypes.SMALLINT, primaryKey: true },
      shiftId: DataTypes.UUID,
      method: DataTypes.TEXT,
      amount: DataTypes.BIGINT,
      change: DataTypes.BIGINT,
      netAmount: DataTypes.BIGINT,
      reference: { type: DataTypes.TEXT, defaultValue: '' },
    },
    { sequelize, tableName: 'payments' },
  );
}
