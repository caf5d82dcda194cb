import { DataTypes, Model } from 'sequelize';
import type {
  CreationOptional,
  InferAttributes,
  InferCreationAttributes,
  Sequelize,
} from 'sequelize';

export class ReplacedTaxSettings extends Model<
  InferAttributes<ReplacedTaxSettings>,
  InferCreationAttributes<ReplacedTaxSettings>
> {
  declare id: CreationOptional<string>;
  declare businessId: string;
  declare taxRate: number;
  declare pricesIncludeTax: boolean;
  declare roundingIncrement: number;
  declare replacedAt: Date;
}

export function initReplacedTaxSettings(sequelize: Sequelize): void {
  ReplacedTaxSettings.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      businessId: DataTypes.UUID,
      taxRate: DataTypes.DECIMAL,
      pricesIncludeTax: DataTypes.BOOLEAN,
      roundingIncrement: DataTypes.BIGINT,
      replacedAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'replaced_tax_settings' },
  );
}
