import { DataTypes, Model } from 'sequelize';
import type {
  CreationOptional,
  InferAttributes,
  InferCreationAttributes,
  Sequelize,
} from 'sequelize';

import type { SaleFlag, SaleKind, SaleStatus } from '../domain/enums';

export class Sale extends Model<InferAttributes<Sale>, InferCreationAttributes<Sale>> {
  declare id: CreationOptional<string>;
  declare businessId: string;
  declare branchId: string;
  declare businessDate: string;
  declare localHour: number;
  declare number: string;
  declare kind: SaleKind;
  declare status: CreationOptional<SaleStatus>;
  declare originalSaleId: string | null;
  declare customerId: string | null;
  declare petId: string | null;
  declare visitId: string | null;
  declare cashierId: string;
  declare deviceId: string | null;
  declare shiftId: string | null;
  declare taxRate: number;
  declare pricesIncludeTax: boolean;
  declare roundingIncrement: number;
  declare orderDiscount: number;
  declare subtotal: number;
  declare grossSales: number;
  declare discounts: number;
  declare returns: number;
  declare netSales: number;
  declare tax: number;
  declare rounding: number;
  declare total: number;
  declare costOfGoods: number;
  declare reason: CreationOptional<string>;
  declare flags: CreationOptional<SaleFlag[]>;
  declare reviewedAt: Date | null;
  declare offlineCreated: CreationOptional<boolean>;
  declare createdAt: Date;
  declare receivedAt: Date;
}

export function initSale(sequelize: Sequelize): void {
  Sale.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      businessId: DataTypes.UUID,
      branchId: DataTypes.UUID,
      businessDate: DataTypes.DATEONLY,
      localHour: DataTypes.SMALLINT,
      number: DataTypes.TEXT,
      kind: DataTypes.TEXT,
      status: { type: DataTypes.TEXT, defaultValue: 'completed' },
      originalSaleId: DataTypes.UUID,
      customerId: DataTypes.UUID,
      petId: DataTypes.UUID,
      visitId: DataTypes.UUID,
      cashierId: DataTypes.UUID,
      deviceId: DataTypes.UUID,
      shiftId: DataTypes.UUID,
      taxRate: DataTypes.DECIMAL,
      pricesIncludeTax: DataTypes.BOOLEAN,
      roundingIncrement: DataTypes.BIGINT,
      orderDiscount: DataTypes.BIGINT,
      subtotal: DataTypes.BIGINT,
      grossSales: DataTypes.BIGINT,
      discounts: DataTypes.BIGINT,
      returns: DataTypes.BIGINT,
      netSales: DataTypes.BIGINT,
      tax: DataTypes.BIGINT,
      rounding: DataTypes.BIGINT,
      total: DataTypes.BIGINT,
      costOfGoods: DataTypes.BIGINT,
      reason: { type: DataTypes.TEXT, defaultValue: '' },
      flags: { type: DataTypes.ARRAY(DataTypes.TEXT), defaultValue: [] },
      reviewedAt: DataTypes.DATE,
      offlineCreated: { type: DataTypes.BOOLEAN, defaultValue: false },
      createdAt: DataTypes.DATE,
      receivedAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'sales' },
  );
}
