import { DataTypes, Model } from 'sequelize';
import type {
  CreationOptional,
  InferAttributes,
  InferCreationAttributes,
  Sequelize,
} from 'sequelize';

import type { Department, LineType } from '../domain/enums';

export class SaleLine extends Model<InferAttributes<SaleLine>, InferCreationAttributes<SaleLine>> {
  declare id: CreationOptional<string>;
  declare businessId: string;
  declare branchId: string;
  declare businessDate: string;
  declare saleId: string;
  declare lineIndex: number;
  declare itemType: LineType;
  declare itemId: string;
  declare name: string;
  declare category: string;
  declare department: Department;
  declare qty: number;
  declare price: number;
  declare discount: number;
  declare grossSales: number;
  declare discounts: number;
  declare returns: number;
  declare netSales: number;
  declare tax: number;
  declare costOfGoods: number;
  declare chargeId: string | null;
  declare packageCreditId: string | null;
  declare doctorId: string | null;
  declare originalLineId: string | null;
}

export function initSaleLine(sequelize: Sequelize): void {
  SaleLine.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      businessId: DataTypes.UUID,
      branchId: DataTypes.UUID,
      businessDate: DataTypes.DATEONLY,
      saleId: DataTypes.UUID,
      lineIndex: DataTypes.SMALLINT,
      itemType: DataTypes.TEXT,
      itemId: DataTypes.UUID,
      name: DataTypes.TEXT,
      category: DataTypes.TEXT,
      department: DataTypes.TEXT,
      qty: DataTypes.DECIMAL,
      price: DataTypes.BIGINT,
      discount: DataTypes.BIGINT,
      grossSales: DataTypes.BIGINT,
      discounts: DataTypes.BIGINT,
      returns: DataTypes.BIGINT,
      netSales: DataTypes.BIGINT,
      tax: DataTypes.BIGINT,
      costOfGoods: DataTypes.BIGINT,
      chargeId: DataTypes.UUID,
      packageCreditId: DataTypes.UUID,
      doctorId: DataTypes.UUID,
      originalLineId: DataTypes.UUID,
    },
    { sequelize, tableName: 'sale_lines' },
  );
}
