import { listDates } from '@domain/dates';

import {
  buildAppointment,
  buildStay,
  doctor,
  mondaySlot,
  room,
  secondRoom,
} from '@test/bookingRecords';

import { listBookingEntries } from './calendarEntries';
import { listRoomResources } from './calendarResources';
import { layOutDay } from './dayLayout';
import { assignLanes } from './lanes';
import { getWeekRange, layOutRoomWeek } from './weekLayout';

const TODAY = '2026-03-16';

describe('assignLanes', () => {
  const listLanes = (spans) =>
    assignLanes(spans.map(([from, to]) => ({ from, to }))).map(
      ({ laneIndex, laneCount }) => `${laneIndex}/${laneCount}`,
    );

  it('gives the full width to spans that only touch', () => {
    expect(
      listLanes([
        [0, 30],
        [30, 60],
      ]),
    ).toEqual(['0/1', '0/1']);
  });

  it('reuses a lane within a chain of overlaps', () => {
    expect(
      listLanes([
        [0, 30],
        [15, 60],
        [30, 45],
        [60, 90],
      ]),
    ).toEqual(['0/2', '1/2', '0/2', '0/1']);
  });
});

describe('layOutDay', () => {
  const resource = { ...doctor, type: 'clinic', hours: [mondaySlot], capacity: 1 };
  const layOutBooking = (start, end) => {
    const booking = buildAppointment({ start: `${TODAY}T${start}`, end: `${TODAY}T${end}` });
    return layOutDay([resource], listBookingEntries([booking], TODAY), TODAY);
  };

  it('frees no slot that a booking partly covers', () => {
    const { freeSpans } = layOutBooking('09:15', '10:45').columns[0];

    expect(freeSpans.map(({ from }) => from)).toEqual([660, 690]);
  });

  it('widens the day to a booking outside the hours, and shades the rest', () => {
    expect(layOutBooking('06:30', '07:00').columns[0].offSpans).toEqual([
      { from: 360, to: 540 },
      { from: 720, to: 1080 },
    ]);
  });
});

describe('layOutRoomWeek', () => {
  function listBars(stay) {
    const resources = listRoomResources([room, secondRoom], new Set());
    const entries = listBookingEntries([stay], '2026-03-19');
    return layOutRoomWeek(resources, entries, listDates('2026-03-16', '2026-03-22')).map((track) =>
      track.bars.map(({ from, to }) => [from, to]),
    );
  }

  it('cuts a stay at both ends of the week', () => {
    expect(listBars(buildStay('2026-03-10', '2026-03-30'))).toEqual([[[0, 7]], []]);
  });

  it('draws nothing for a stay that ends on the first day', () => {
    expect(listBars(buildStay('2026-03-10', '2026-03-16'))).toEqual([[], []]);
  });

  it('extends the bar of an overdue guest through tonight', () => {
    const guest = buildStay('2026-03-16', '2026-03-17', { status: 'in_service' });

    expect(listBars(guest)).toEqual([[[0, 4]], []]);
  });

  it('splits a stay between the rooms that the guest had', () => {
    const formerRooms = [{ roomId: secondRoom.id, untilDate: '2026-03-18' }];

    expect(listBars(buildStay('2026-03-16', '2026-03-21', { formerRooms }))).toEqual([
      [[2, 5]],
      [[0, 2]],
    ]);
  });
});

it('puts Sunday at the end of its week', () => {
  expect(getWeekRange('2026-03-22')).toEqual({ from: '2026-03-16', to: '2026-03-22' });
});
