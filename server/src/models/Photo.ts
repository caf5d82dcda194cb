import { DataTypes, Model } from 'sequelize';
import type {
  CreationOptional,
  InferAttributes,
  InferCreationAttributes,
  Sequelize,
} from 'sequelize';

export class Photo extends Model<InferAttributes<Photo>, InferCreationAttributes<Photo>> {
  declare id: CreationOptional<string>;
  declare businessId: string;
  declare contentType: string;
  declare content: Buffer;
  declare createdAt: Date;
}

export function initPhoto(sequelize: Sequelize): void {
  Photo.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      businessId: DataTypes.UUID,
      contentType: DataTypes.TEXT,
      content: DataTypes.BLOB,
      createdAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'photos' },
  );
}
