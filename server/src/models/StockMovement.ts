import { DataTypes, Model } from 'sequelize';
import type {
  CreationOptional,
  InferAttributes,
  InferCreationAttributes,
  Sequelize,
} from 'sequelize';

import type { MovementReason } from '../domain/enums';

export class StockMovement extends Model<
  InferAttributes<StockMovement>,
  InferCreationAttributes<StockMovement>
> {
  declare id: CreationOptional<number>;
  declare businessId: string;
  declare branchId: string;
  declare businessDate: string;
  declare itemId: string;
  declare reason: MovementReason;
  declare qty: number;
  declare value: number;
  declare saleId: string | null;
  declare saleLineId: string | null;
  declare chargeId: string | null;
  declare documentId: string | null;
  declare supplier: CreationOptional<string>;
  declare note: CreationOptional<string>;
  declare actorId: string;
  declare occurredAt: Date;
}

export function initStockMovement(sequelize: Sequelize): void {
  StockMovement.init(
    {
      id: { type: DataTypes.BIGINT, primaryKey: true, autoIncrement: true },
      businessId: DataTypes.UUID,
      branchId: DataTypes.UUID,
      businessDate: DataTypes.DATEONLY,
      itemId: DataTypes.UUID,
      reason: DataTypes.TEXT,
      qty: DataTypes.DECIMAL,
      value: DataTypes.BIGINT,
      saleId: DataTypes.UUID,
      saleLineId: DataTypes.UUID,
      chargeId: DataTypes.UUID,
      documentId: DataTypes.UUID,
      supplier: { type: DataTypes.TEXT, defaultValue: '' },
      note: { type: DataTypes.TEXT, defaultValue: '' },
      actorId: DataTypes.UUID,
      occurredAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'stock_movements' },
  );
}
