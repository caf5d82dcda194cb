import { DataTypes, Model } from 'sequelize';
import type {
  CreationOptional,
  InferAttributes,
  InferCreationAttributes,
  Sequelize,
} from 'sequelize';

export class Device extends Model<InferAttributes<Device>, InferCreationAttributes<Device>> {
  declare id: CreationOptional<string>;
  declare businessId: string;
  declare staffId: string;
  declare name: string;
  declare prefix: string;
  declare createdAt: Date;
  declare lastSyncedAt: Date | null;
}

export function initDevice(sequelize: Sequelize): void {
  Device.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      businessId: DataTypes.UUID,
      staffId: DataTypes.UUID,
      name: DataTypes.TEXT,
      prefix: DataTypes.TEXT,
      createdAt: DataTypes.DATE,
      lastSyncedAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'devices' },
  );
}
