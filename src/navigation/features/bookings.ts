import { BookingDetailScreen } from '@/screens/bookings/BookingDetailScreen';
import { BookingFormScreen } from '@/screens/bookings/BookingFormScreen';
import { BookingsScreen } from '@/screens/bookings/BookingsScreen';
import { DoctorSlotsScreen } from '@/screens/bookings/DoctorSlotsScreen';
import { RoomFormScreen } from '@/screens/bookings/RoomFormScreen';
import { RoomsScreen } from '@/screens/bookings/RoomsScreen';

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

export const bookingsScreens: ScreenDefinition[] = [
  { name: 'Bookings', component: BookingsScreen, path: 'bookings', permission: 'viewBookings' },
  {
    name: 'BookingForm',
    component: BookingFormScreen,
    path: 'bookings/edit',
    permission: 'manageBookings',
  },
  {
    name: 'BookingDetail',
    component: BookingDetailScreen,
    path: 'bookings/:bookingId',
    permission: 'viewBookings',
  },
  { name: 'Rooms', component: RoomsScreen, path: 'rooms', permission: 'viewBookings' },
  { name: 'RoomForm', component: RoomFormScreen, path: 'rooms/edit', permission: 'manageBusiness' },
  {
    name: 'DoctorSlots',
    component: DoctorSlotsScreen,
    path: 'doctor-slots',
    section: 'Bookings',
    permission: 'manageBusiness',
  },
];
