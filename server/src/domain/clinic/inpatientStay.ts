import { listStayNights, type RoomNight } from '../charges/chargeBuilders';
import { toBusinessDate } from '../dates';
import type { RecordOf } from '../records';

type Visit = RecordOf<'visit'>;
type RoomAssignment = Visit['roomAssignments'][number];
type PricedRoom = Pick<RoomAssignment, 'roomId' | 'dailyRate'>;

/** How long before its entry an admission can be dated. A longer gap is a typing mistake. */
export const MAX_ADMISSION_BACKDATE_DAYS = 30;

export function admitVisit(
  visit: Visit,
  { roomId, dailyRate, admittedAt }: PricedRoom & { admittedAt: string },
  timeZone: string,
): Visit {
  const fromDate = toBusinessDate(new Date(admittedAt), timeZone);
  return {
    ...visit,
    mode: 'inpatient',
    status: 'admitted',
    startedAt: visit.startedAt ?? admittedAt,
    admittedAt,
    roomId,
    roomAssignments: [{ roomId, fromDate, dailyRate }],
  };
}

/** The new room applies from the night of `fromDate`; earlier nights keep their room and rate. */
export function changeVisitRoom(
  visit: Visit,
  { roomId, dailyRate }: PricedRoom,
  fromDate: string,
): Visit {
  const earlierAssignments = visit.roomAssignments.filter(
    (assignment) => assignment.fromDate < fromDate,
  );
  return {
    ...visit,
    roomId,
    roomAssignments: [...earlierAssignments, { roomId, fromDate, dailyRate }],
  };
}

export function dischargeVisit(visit: Visit, dischargedAt: string): Visit {
  return { ...visit, status: 'discharged', dischargedAt };
}

/** Lists the nights that a discharge on `lastDate` bills, each in the room of that night. */
export function listInpatientNights(
  visit: Pick<Visit, 'roomAssignments'>,
  lastDate: string,
  getRoomName: (roomId: string) => string,
): RoomNight[] {
  const [firstAssignment] = visit.roomAssignments;
  if (!firstAssignment) return [];

  return listStayNights(firstAssignment.fromDate, lastDate).map((date) => {
    const { roomId, dailyRate } = visit.roomAssignments.reduce((current, assignment) =>
      assignment.fromDate <= date ? assignment : current,
    );
    return { date, roomId, roomName: getRoomName(roomId), dailyRate };
  });
}
