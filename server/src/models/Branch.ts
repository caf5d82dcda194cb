import { DataTypes, Model } from 'sequelize';
import type {
  CreationOptional,
  InferAttributes,
  InferCreationAttributes,
  Sequelize,
} from 'sequelize';

export class Branch extends Model<InferAttributes<Branch>, InferCreationAttributes<Branch>> {
  declare id: CreationOptional<string>;
  declare businessId: string;
  declare name: string;
  declare code: string;
  declare timeZone: string;
  declare address: CreationOptional<string>;
  declare active: CreationOptional<boolean>;
}

export function initBranch(sequelize: Sequelize): void {
  Branch.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      businessId: DataTypes.UUID,
      name: DataTypes.TEXT,
      code: DataTypes.TEXT,
      timeZone: DataTypes.TEXT,
      address: { type: DataTypes.TEXT, defaultValue: '' },
      active: { type: DataTypes.BOOLEAN, defaultValue: true },
    },
    { sequelize, tableName: 'branches' },
  );
}
