import { DataTypes, Model } from 'sequelize';
import type {
  CreationOptional,
  InferAttributes,
  InferCreationAttributes,
  Sequelize,
} from 'sequelize';

export class Customer extends Model<InferAttributes<Customer>, InferCreationAttributes<Customer>> {
  declare id: CreationOptional<string>;
  declare businessId: string;
  declare name: string;
  declare phone: CreationOptional<string>;
  declare email: string | null;
  declare notes: CreationOptional<string>;
  declare noMarketing: CreationOptional<boolean>;
  declare createdAt: Date;
}

export function initCustomer(sequelize: Sequelize): void {
  Customer.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      businessId: DataTypes.UUID,
      name: DataTypes.TEXT,
      phone: { type: DataTypes.TEXT, defaultValue: '' },
      email: DataTypes.TEXT,
      notes: { type: DataTypes.TEXT, defaultValue: '' },
      noMarketing: { type: DataTypes.BOOLEAN, defaultValue: false },
      createdAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'customers' },
  );
}
