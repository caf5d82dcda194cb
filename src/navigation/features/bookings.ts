import type { ScreenDefinition } from '../types';

export type BookingsParamList = {
  Bookings: undefined;
  BookingDetail: { bookingId: string };
  /** With `bookingId` it edits that booking. The other params prefill a new one. */
  BookingForm:
    | {
        bookingId?: string;
        petId?: string;
        type?: string;
        staffId?: string;
        roomId?: string;
        date?: string;
        time?: string;
      }
    | undefined;
  Rooms: undefined;
  RoomForm: { roomId?: string } | undefined;
  DoctorSlots: { staffId?: string } | undefined;
};

export const bookingsScreens: ScreenDefinition[] = [];
