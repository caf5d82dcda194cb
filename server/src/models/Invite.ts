import { DataTypes, Model } from 'sequelize';
import type {
  CreationOptional,
  InferAttributes,
  InferCreationAttributes,
  Sequelize,
} from 'sequelize';

import type { InviteStatus, Role } from '../domain/enums';

export class Invite extends Model<InferAttributes<Invite>, InferCreationAttributes<Invite>> {
  declare id: CreationOptional<string>;
  declare businessId: string;
  declare email: string;
  declare role: Role;
  declare branchIds: string[];
  declare codeHash: string;
  declare status: CreationOptional<InviteStatus>;
  declare isSent: CreationOptional<boolean>;
  declare expiresAt: Date;
}

export function initInvite(sequelize: Sequelize): void {
  Invite.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      businessId: DataTypes.UUID,
      email: DataTypes.TEXT,
      role: DataTypes.TEXT,
      branchIds: DataTypes.ARRAY(DataTypes.UUID),
      codeHash: DataTypes.TEXT,
      status: { type: DataTypes.TEXT, defaultValue: 'pending' },
      isSent: { type: DataTypes.BOOLEAN, defaultValue: false },
      expiresAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'invites' },
  );
}
