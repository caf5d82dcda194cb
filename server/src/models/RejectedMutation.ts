import { DataTypes, Model } from 'sequelize';
import type {
  CreationOptional,
  InferAttributes,
  InferCreationAttributes,
  Sequelize,
} from 'sequelize';

import type { RejectionStatus } from '../domain/enums';
import type { ErrorBody } from '../domain/errors';

export class RejectedMutation extends Model<
  InferAttributes<RejectedMutation>,
  InferCreationAttributes<RejectedMutation>
> {
  declare id: CreationOptional<string>;
  declare businessId: string;
  declare staffId: string;
  declare deviceId: string;
  declare type: string;
  declare payload: unknown;
  declare error: ErrorBody;
  declare status: CreationOptional<RejectionStatus>;
  declare createdAt: Date;
  declare rejectedAt: Date;
}

export function initRejectedMutation(sequelize: Sequelize): void {
  RejectedMutation.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      businessId: DataTypes.UUID,
      staffId: DataTypes.UUID,
      deviceId: DataTypes.UUID,
      type: DataTypes.TEXT,
      payload: DataTypes.JSON,
      error: DataTypes.JSON,
      status: { type: DataTypes.TEXT, defaultValue: 'pending' },
      createdAt: DataTypes.DATE,
      rejectedAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'rejected_mutations' },
  );
}
