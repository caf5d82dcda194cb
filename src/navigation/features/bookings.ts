import type { ScreenDefinition } from '../types';

export type BookingsParamList = {
  Bookings: undefined;
  Rooms: undefined;
};

export const bookingsScreens: ScreenDefinition[] = [];
