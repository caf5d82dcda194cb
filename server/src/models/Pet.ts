import { DataTypes, Model } from 'sequelize';
import type {
  CreationOptional,
  InferAttributes,
  InferCreationAttributes,
  Sequelize,
} from 'sequelize';

import type { PetSex } from '../domain/enums';

export class Pet extends Model<InferAttributes<Pet>, InferCreationAttributes<Pet>> {
  declare id: CreationOptional<string>;
  declare businessId: string;
  declare customerId: string;
  declare name: string;
  declare species: CreationOptional<string>;
  declare breed: CreationOptional<string>;
  declare sex: CreationOptional<PetSex>;
  declare birthDate: string | null;
  declare photoUrl: string | null;
  declare weightKg: number | null;
  declare alerts: CreationOptional<string>;
  declare deceased: CreationOptional<boolean>;
  declare createdAt: Date;
}

export function initPet(sequelize: Sequelize): void {
  Pet.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      businessId: DataTypes.UUID,
      customerId: DataTypes.UUID,
      name: DataTypes.TEXT,
      species: { type: DataTypes.TEXT, defaultValue: '' },
      breed: { type: DataTypes.TEXT, defaultValue: '' },
      sex: { type: DataTypes.TEXT, defaultValue: 'unknown' },
      birthDate: DataTypes.DATEONLY,
      photoUrl: DataTypes.TEXT,
      weightKg: DataTypes.DECIMAL,
      alerts: { type: DataTypes.TEXT, defaultValue: '' },
      deceased: { type: DataTypes.BOOLEAN, defaultValue: false },
      createdAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'pets' },
  );
}
