import { DataTypes, Model } from 'sequelize';
import type {
  CreationOptional,
  InferAttributes,
  InferCreationAttributes,
  Sequelize,
} from 'sequelize';

import type { CashClass } from '../domain/enums';

export class CashCategory extends Model<
  InferAttributes<CashCategory>,
  InferCreationAttributes<CashCategory>
> {
  declare id: CreationOptional<string>;
  declare businessId: string;
  declare name: string;
  declare cashClass: CashClass;
  declare archived: CreationOptional<boolean>;
}

export function initCashCategory(sequelize: Sequelize): void {
  CashCategory.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      businessId: DataTypes.UUID,
      name: DataTypes.TEXT,
      cashClass: DataTypes.TEXT,
      archived: { type: DataTypes.BOOLEAN, defaultValue: false },
    },
    { sequelize, tableName: 'cash_categories' },
  );
}
