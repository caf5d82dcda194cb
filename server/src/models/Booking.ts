import { DataTypes, Model } from 'sequelize';
import type {
  CreationOptional,
  InferAttributes,
  InferCreationAttributes,
  Sequelize,
} from 'sequelize';

import type { BookingStatus, BookingType } from '../domain/enums';
import type { RecordOf } from '../domain/records';

export class Booking extends Model<InferAttributes<Booking>, InferCreationAttributes<Booking>> {
  declare id: CreationOptional<string>;
  declare businessId: string;
  declare branchId: string;
  declare type: BookingType;
  declare petId: string;
  declare serviceId: string | null;
  declare staffId: string | null;
  declare roomId: string | null;
  declare formerRooms: CreationOptional<RecordOf<'booking'>['formerRooms']>;
  declare start: string;
  declare end: string;
  declare status: CreationOptional<BookingStatus>;
  declare note: CreationOptional<string>;
  declare hasConflict: CreationOptional<boolean>;
  declare offlineCreated: CreationOptional<boolean>;
  declare createdAt: Date;
}

export function initBooking(sequelize: Sequelize): void {
  Booking.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      businessId: DataTypes.UUID,
      branchId: DataTypes.UUID,
      type: DataTypes.TEXT,
      petId: DataTypes.UUID,
      serviceId: DataTypes.UUID,
      staffId: DataTypes.UUID,
      roomId: DataTypes.UUID,
      formerRooms: { type: DataTypes.JSONB, defaultValue: [] },
      start: DataTypes.TEXT,
      end: DataTypes.TEXT,
      status: { type: DataTypes.TEXT, defaultValue: 'booked' },
      note: { type: DataTypes.TEXT, defaultValue: '' },
      hasConflict: { type: DataTypes.BOOLEAN, defaultValue: false },
      offlineCreated: { type: DataTypes.BOOLEAN, defaultValue: false },
      createdAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'bookings' },
  );
}
