import { DataTypes, Model } from 'sequelize';
import type {
  CreationOptional,
  InferAttributes,
  InferCreationAttributes,
  Sequelize,
} from 'sequelize';

import type { AuditSubjectType } from '../schemas/auditSchemas';

export interface FieldChange {
  field: string;
  before: unknown;
  after: unknown;
}

export class AuditEntry extends Model<
  InferAttributes<AuditEntry>,
  InferCreationAttributes<AuditEntry>
> {
  declare id: CreationOptional<string>;
  declare businessId: string;
  declare actorId: string;
  declare subjectType: AuditSubjectType;
  declare subjectId: string;
  declare subjectName: string;
  declare changes: FieldChange[];
  declare createdAt: Date;
}

export function initAuditEntry(sequelize: Sequelize): void {
  AuditEntry.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      businessId: DataTypes.UUID,
      actorId: DataTypes.UUID,
      subjectType: DataTypes.TEXT,
      subjectId: DataTypes.UUID,
      subjectName: DataTypes.TEXT,
      changes: DataTypes.JSONB,
      createdAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'audit_entries' },
  );
}
