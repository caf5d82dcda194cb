import { DataTypes, Model } from 'sequelize';
import type {
  CreationOptional,
  InferAttributes,
  InferCreationAttributes,
  Sequelize,
} from 'sequelize';

export class ReplacedPrice extends Model<
  InferAttributes<ReplacedPrice>,
  InferCreationAttributes<ReplacedPrice>
> {
  declare id: CreationOptional<string>;
  declare businessId: string;
  declare itemId: string;
  declare price: number;
  declare replacedAt: Date;
}

export function initReplacedPrice(sequelize: Sequelize): void {
  ReplacedPrice.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      businessId: DataTypes.UUID,
      itemId: DataTypes.UUID,
      price: DataTypes.BIGINT,
      replacedAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'replaced_prices' },
  );
}
