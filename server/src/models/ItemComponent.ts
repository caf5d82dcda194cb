import { DataTypes, Model } from 'sequelize';
import type { InferAttributes, InferCreationAttributes, Sequelize } from 'sequelize';

export class ItemComponent extends Model<
  InferAttributes<ItemComponent>,
  InferCreationAttributes<ItemComponent>
> {
  declare businessId: string;
  declare parentId: string;
  declare itemId: string;
  declare qty: number;
}

export function initItemComponent(sequelize: Sequelize): void {
  ItemComponent.init(
    {
      businessId: DataTypes.UUID,
      parentId: { type: DataTypes.UUID, primaryKey: true },
      itemId: { type: DataTypes.UUID, primaryKey: true },
      qty: DataTypes.DECIMAL,
    },
    { sequelize, tableName: 'item_components' },
  );
}
