import { DataTypes, Model } from 'sequelize';
import type {
  CreationOptional,
  InferAttributes,
  InferCreationAttributes,
  Sequelize,
} from 'sequelize';

export class Business extends Model<InferAttributes<Business>, InferCreationAttributes<Business>> {
  declare id: CreationOptional<string>;
  declare name: string;
  declare currency: string;
  declare currencyExponent: number;
  declare taxRate: number;
  declare pricesIncludeTax: boolean;
  declare roundingIncrement: CreationOptional<number>;
  declare phone: CreationOptional<string>;
  declare taxId: CreationOptional<string>;
  declare receiptText: CreationOptional<string>;
  declare version: CreationOptional<number>;
  declare createdAt: Date;
}

export function initBusiness(sequelize: Sequelize): void {
  Business.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      name: DataTypes.TEXT,
      currency: DataTypes.TEXT,
      currencyExponent: DataTypes.SMALLINT,
      taxRate: DataTypes.DECIMAL,
      pricesIncludeTax: DataTypes.BOOLEAN,
      roundingIncrement: { type: DataTypes.BIGINT, defaultValue: 1 },
      phone: { type: DataTypes.TEXT, defaultValue: '' },
      taxId: { type: DataTypes.TEXT, defaultValue: '' },
      receiptText: { type: DataTypes.TEXT, defaultValue: '' },
      version: { type: DataTypes.BIGINT, defaultValue: 0 },
      createdAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'businesses' },
  );
}
