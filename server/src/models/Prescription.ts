import { DataTypes, Model } from 'sequelize';
import type {
  CreationOptional,
  InferAttributes,
  InferCreationAttributes,
  Sequelize,
} from 'sequelize';

import type { MedicineType } from '../domain/enums';

export class Prescription extends Model<
  InferAttributes<Prescription>,
  InferCreationAttributes<Prescription>
> {
  declare id: CreationOptional<string>;
  declare businessId: string;
  declare petId: string;
  declare visitId: string;
  declare itemType: MedicineType;
  declare itemId: string;
  declare name: string;
  declare unit: string;
  declare qty: number;
  declare dosage: string;
  declare createdAt: Date;
}

export function initPrescription(sequelize: Sequelize): void {
  Prescription.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      businessId: DataTypes.UUID,
      petId: DataTypes.UUID,
      visitId: DataTypes.UUID,
      itemType: DataTypes.TEXT,
      itemId: DataTypes.UUID,
      name: DataTypes.TEXT,
      unit: DataTypes.TEXT,
      qty: DataTypes.DECIMAL,
      dosage: DataTypes.TEXT,
      createdAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'prescriptions' },
  );
}
