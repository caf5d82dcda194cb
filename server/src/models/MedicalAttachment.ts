import { DataTypes, Model } from 'sequelize';
import type {
  CreationOptional,
  InferAttributes,
  InferCreationAttributes,
  Sequelize,
} from 'sequelize';

export class MedicalAttachment extends Model<
  InferAttributes<MedicalAttachment>,
  InferCreationAttributes<MedicalAttachment>
> {
  declare id: CreationOptional<string>;
  declare businessId: string;
  declare petId: string;
  declare visitId: string | null;
  declare photoUrl: string;
  declare caption: CreationOptional<string>;
  declare authorId: string;
  declare createdAt: Date;
}

export function initMedicalAttachment(sequelize: Sequelize): void {
  MedicalAttachment.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      businessId: DataTypes.UUID,
      petId: DataTypes.UUID,
      visitId: DataTypes.UUID,
      photoUrl: DataTypes.TEXT,
      caption: { type: DataTypes.TEXT, defaultValue: '' },
      authorId: DataTypes.UUID,
      createdAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'medical_attachments' },
  );
}
