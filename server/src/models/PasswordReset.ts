import { DataTypes, Model } from 'sequelize';
import type { InferAttributes, InferCreationAttributes, Sequelize } from 'sequelize';

export class PasswordReset extends Model<
  InferAttributes<PasswordReset>,
  InferCreationAttributes<PasswordReset>
> {
  declare userId: string;
  declare codeHash: string;
  declare expiresAt: Date;
}

export function initPasswordReset(sequelize: Sequelize): void {
  PasswordReset.init(
    {
      userId: { type: DataTypes.UUID, primaryKey: true },
      codeHash: DataTypes.TEXT,
      expiresAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'password_resets' },
  );
}
