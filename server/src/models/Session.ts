import { DataTypes, Model } from 'sequelize';
import type {
  CreationOptional,
  InferAttributes,
  InferCreationAttributes,
  Sequelize,
} from 'sequelize';

export class Session extends Model<InferAttributes<Session>, InferCreationAttributes<Session>> {
  declare id: CreationOptional<string>;
  declare userId: string;
  declare tokenHash: string;
  declare deviceName: CreationOptional<string>;
  declare createdAt: Date;
  declare lastUsedAt: Date;
}

export function initSession(sequelize: Sequelize): void {
  Session.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      userId: DataTypes.UUID,
      tokenHash: DataTypes.TEXT,
      deviceName: { type: DataTypes.TEXT, defaultValue: '' },
      createdAt: DataTypes.DATE,
      lastUsedAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'sessions' },
  );
}
