import { hasArrived } from '@domain/bookings/bookingStatus';
import { listRoomStays, listStaysOnNight } from '@domain/bookings/roomCapacity';
import { compareByName } from '@domain/compare';
import { getDatePart } from '@domain/dates';
import { useMemo } from 'react';

import type { Booking, Room, Visit } from '@/api/types';
import { useTodayBookings } from '@/components/bookings/bookingHooks';
import { useSession } from '@/contexts/SessionContext';
import { useToday } from '@/contexts/useToday';
import { useRecordsBy } from '@/sync/hooks';

export interface RoomOccupancy {
  room: Room;
  /** Hotel stays that are checked in. */
  guests: Booking[];
  inpatients: Visit[];
  occupantCount: number;
  /** Places that are neither occupied nor booked tonight. */
  freePlaceCount: number;
}

export interface HotelOverview {
  /** By name. An archived room is included only while it has occupants. */
  rooms: RoomOccupancy[];
  occupiedRoomCount: number;
  /** Stays that should have begun by today and are not checked in. */
  arrivals: Booking[];
  /** Guests whose planned end is today or earlier. */
  departures: Booking[];
}

/** The rooms of the active branch as they are now. */
export function useRoomOccupancy(): HotelOverview {
  const branchRooms = useRecordsBy('room', 'branchId', useSession().branch.id);
  const visits = useRecordsBy('visit', 'status', 'admitted');
  const bookings = useTodayBookings();
  const today = useToday();

  return useMemo(() => {
    const stays = bookings.filter((booking) => booking.type === 'hotel');
    const rooms = [...branchRooms].sort(compareByName).map((room): RoomOccupancy => {
      const guests = stays.filter((stay) => stay.roomId === room.id && hasArrived(stay));
      const inpatients = visits.filter((visit) => visit.roomId === room.id);
      const roomStays = listRoomStays(room.id, { bookings: stays, visits, today });
      const freePlaceCount = Math.max(0, room.capacity - listStaysOnNight(roomStays, today).length);
      const occupantCount = guests.length + inpatients.length;
      return { room, guests, inpatients, occupantCount, freePlaceCount };
    });

    return {
      rooms: rooms.filter(({ room, occupantCount }) => !room.archived || occupantCount > 0),
      occupiedRoomCount: rooms.filter(({ occupantCount }) => occupantCount > 0).length,
      arrivals: stays.filter((stay) => stay.status === 'booked'),
      departures: stays.filter((stay) => hasArrived(stay) && getDatePart(stay.end) <= today),
    };
  }, [branchRooms, visits, bookings, today]);
}
