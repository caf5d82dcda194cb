import { DataTypes, Model } from 'sequelize';
import type {
  CreationOptional,
  InferAttributes,
  InferCreationAttributes,
  Sequelize,
} from 'sequelize';

import type { Role } from '../domain/enums';
import type { PermissionOverrides } from '../domain/permissions';

export class Staff extends Model<InferAttributes<Staff>, InferCreationAttributes<Staff>> {
  declare id: CreationOptional<string>;
  declare businessId: string;
  declare userId: string;
  declare name: string;
  declare email: string;
  declare role: Role;
  declare branchIds: CreationOptional<string[]>;
  declare permissionOverrides: CreationOptional<PermissionOverrides>;
  declare practising: CreationOptional<boolean>;
  declare active: CreationOptional<boolean>;
}

export function initStaff(sequelize: Sequelize): void {
  Staff.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      businessId: DataTypes.UUID,
      userId: DataTypes.UUID,
      name: DataTypes.TEXT,
      email: DataTypes.TEXT,
      role: DataTypes.TEXT,
      branchIds: { type: DataTypes.ARRAY(DataTypes.UUID), defaultValue: [] },
      permissionOverrides: { type: DataTypes.JSONB, defaultValue: {} },
      practising: { type: DataTypes.BOOLEAN, defaultValue: false },
      active: { type: DataTypes.BOOLEAN, defaultValue: true },
    },
    { sequelize, tableName: 'staff' },
  );
}
