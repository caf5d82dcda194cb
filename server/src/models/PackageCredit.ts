import { DataTypes, Model } from 'sequelize';
import type {
  CreationOptional,
  InferAttributes,
  InferCreationAttributes,
  Sequelize,
} from 'sequelize';

export class PackageCredit extends Model<
  InferAttributes<PackageCredit>,
  InferCreationAttributes<PackageCredit>
> {
  declare id: CreationOptional<string>;
  declare businessId: string;
  declare customerId: string;
  declare saleLineId: string;
  declare packageName: string;
  declare serviceId: string;
  declare totalQty: number;
  declare usedQty: CreationOptional<number>;
  declare createdAt: Date;
}

export function initPackageCredit(sequelize: Sequelize): void {
  PackageCredit.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      businessId: DataTypes.UUID,
      customerId: DataTypes.UUID,
      saleLineId: DataTypes.UUID,
      packageName: DataTypes.TEXT,
      serviceId: DataTypes.UUID,
      totalQty: DataTypes.DECIMAL,
      usedQty: { type: DataTypes.DECIMAL, defaultValue: 0 },
      createdAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'package_credits' },
  );
}
