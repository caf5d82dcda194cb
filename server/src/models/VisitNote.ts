import { DataTypes, Model } from 'sequelize';
import type {
  CreationOptional,
  InferAttributes,
  InferCreationAttributes,
  Sequelize,
} from 'sequelize';

import type { VisitField } from '../domain/clinic/examination';
import type { NoteKind } from '../domain/enums';

export class VisitNote extends Model<
  InferAttributes<VisitNote>,
  InferCreationAttributes<VisitNote>
> {
  declare id: CreationOptional<string>;
  declare businessId: string;
  declare petId: string;
  declare visitId: string | null;
  declare kind: NoteKind;
  declare field: VisitField | null;
  declare date: string;
  declare text: string;
  declare authorId: string;
  declare createdAt: Date;
}

export function initVisitNote(sequelize: Sequelize): void {
  VisitNote.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      businessId: DataTypes.UUID,
      petId: DataTypes.UUID,
      visitId: DataTypes.UUID,
      kind: DataTypes.TEXT,
      field: DataTypes.TEXT,
      date: DataTypes.DATEONLY,
      text: DataTypes.TEXT,
      authorId: DataTypes.UUID,
      createdAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'visit_notes' },
  );
}
