import { DataTypes, Model } from 'sequelize';
import type {
  CreationOptional,
  InferAttributes,
  InferCreationAttributes,
  Sequelize,
} from 'sequelize';

import type { Department, ItemType, ServiceCategory } from '../domain/enums';

export class Item extends Model<InferAttributes<Item>, InferCreationAttributes<Item>> {
  declare id: CreationOptional<string>;
  declare businessId: string;
  declare type: ItemType;
  declare name: string;
  declare sku: CreationOptional<string>;
  declare barcode: CreationOptional<string>;
  declare category: CreationOptional<string>;
  declare department: Department;
  declare unit: CreationOptional<string>;
  declare price: number;
  declare cost: CreationOptional<number>;
  declare serviceCategory: ServiceCategory | null;
  declare durationMin: number | null;
  declare archived: CreationOptional<boolean>;
  declare createdAt: Date;
}

export function initItem(sequelize: Sequelize): void {
  Item.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      businessId: DataTypes.UUID,
      type: DataTypes.TEXT,
      name: DataTypes.TEXT,
      sku: { type: DataTypes.TEXT, defaultValue: '' },
      barcode: { type: DataTypes.TEXT, defaultValue: '' },
      category: { type: DataTypes.TEXT, defaultValue: '' },
      department: DataTypes.TEXT,
      unit: { type: DataTypes.TEXT, defaultValue: '' },
      price: DataTypes.BIGINT,
      cost: { type: DataTypes.BIGINT, defaultValue: 0 },
      serviceCategory: DataTypes.TEXT,
      durationMin: DataTypes.INTEGER,
      archived: { type: DataTypes.BOOLEAN, defaultValue: false },
      createdAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'items' },
  );
}
