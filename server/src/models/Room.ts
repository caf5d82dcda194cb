import { DataTypes, Model } from 'sequelize';
import type {
  CreationOptional,
  InferAttributes,
  InferCreationAttributes,
  Sequelize,
} from 'sequelize';

export class Room extends Model<InferAttributes<Room>, InferCreationAttributes<Room>> {
  declare id: CreationOptional<string>;
  declare businessId: string;
  declare branchId: string;
  declare name: string;
  declare type: CreationOptional<string>;
  declare capacity: number;
  declare dailyRate: number;
  declare archived: CreationOptional<boolean>;
}

export function initRoom(sequelize: Sequelize): void {
  Room.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      businessId: DataTypes.UUID,
      branchId: DataTypes.UUID,
      name: DataTypes.TEXT,
      type: { type: DataTypes.TEXT, defaultValue: '' },
      capacity: DataTypes.INTEGER,
      dailyRate: DataTypes.BIGINT,
      archived: { type: DataTypes.BOOLEAN, defaultValue: false },
    },
    { sequelize, tableName: 'rooms' },
  );
}
