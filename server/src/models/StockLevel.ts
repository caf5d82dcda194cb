import { DataTypes, Model } from 'sequelize';
import type {
  CreationOptional,
  InferAttributes,
  InferCreationAttributes,
  Sequelize,
} from 'sequelize';

export class StockLevel extends Model<
  InferAttributes<StockLevel>,
  InferCreationAttributes<StockLevel>
> {
  declare id: string;
  declare businessId: string;
  declare branchId: string;
  declare itemId: string;
  declare qty: CreationOptional<number>;
  declare value: CreationOptional<number>;
  declare minQty: CreationOptional<number>;
  declare lastUnitCost: number | null;
}

export function initStockLevel(sequelize: Sequelize): void {
  StockLevel.init(
    {
      id: { type: DataTypes.TEXT, primaryKey: true },
      businessId: DataTypes.UUID,
      branchId: DataTypes.UUID,
      itemId: DataTypes.UUID,
      qty: { type: DataTypes.DECIMAL, defaultValue: 0 },
      value: { type: DataTypes.BIGINT, defaultValue: 0 },
      minQty: { type: DataTypes.DECIMAL, defaultValue: 0 },
      lastUnitCost: DataTypes.DECIMAL,
    },
    { sequelize, tableName: 'stock_levels' },
  );
}
