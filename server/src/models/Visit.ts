import { DataTypes, Model } from 'sequelize';
import type {
  CreationOptional,
  InferAttributes,
  InferCreationAttributes,
  Sequelize,
} from 'sequelize';

import type { VisitMode, VisitStatus } from '../domain/enums';
import type { RecordOf } from '../domain/records';

export class Visit extends Model<InferAttributes<Visit>, InferCreationAttributes<Visit>> {
  declare id: CreationOptional<string>;
  declare businessId: string;
  declare branchId: string;
  declare businessDate: string;
  declare petId: string;
  declare doctorId: string | null;
  declare bookingId: string | null;
  declare serviceId: string | null;
  declare anamnesis: CreationOptional<string>;
  declare vitals: RecordOf<'visit'>['vitals'];
  declare exam: CreationOptional<RecordOf<'visit'>['exam']>;
  declare diagnosis: CreationOptional<string>;
  declare treatment: CreationOptional<string>;
  declare mode: CreationOptional<VisitMode>;
  declare status: CreationOptional<VisitStatus>;
  declare roomId: string | null;
  declare roomAssignments: CreationOptional<RecordOf<'visit'>['roomAssignments']>;
  declare createdAt: Date;
  declare startedAt: Date | null;
  declare finishedAt: Date | null;
  declare admittedAt: Date | null;
  declare dischargedAt: Date | null;
}

export function initVisit(sequelize: Sequelize): void {
  Visit.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      businessId: DataTypes.UUID,
      branchId: DataTypes.UUID,
      businessDate: DataTypes.DATEONLY,
      petId: DataTypes.UUID,
      doctorId: DataTypes.UUID,
      bookingId: DataTypes.UUID,
      serviceId: DataTypes.UUID,
      anamnesis: { type: DataTypes.TEXT, defaultValue: '' },
      vitals: DataTypes.JSONB,
      exam: { type: DataTypes.JSONB, defaultValue: [] },
      diagnosis: { type: DataTypes.TEXT, defaultValue: '' },
      treatment: { type: DataTypes.TEXT, defaultValue: '' },
      mode: { type: DataTypes.TEXT, defaultValue: 'outpatient' },
      status: { type: DataTypes.TEXT, defaultValue: 'open' },
      roomId: DataTypes.UUID,
      roomAssignments: { type: DataTypes.JSONB, defaultValue: [] },
      createdAt: DataTypes.DATE,
      startedAt: DataTypes.DATE,
      finishedAt: DataTypes.DATE,
      admittedAt: DataTypes.DATE,
      dischargedAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'visits' },
  );
}
