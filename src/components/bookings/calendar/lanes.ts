/** A half-open interval along the calendar's time axis: minutes of a day, or nights of a week. */
export interface Span {
  from: number;
  to: number;
}

export interface LanePosition {
  laneIndex: number;
  /** The lanes of the group of spans that overlap each other, directly or in a chain. */
  laneCount: number;
}

/** Places overlapping spans side by side, each in the first lane that is free at its start. */
export function assignLanes<Item extends Span>(items: readonly Item[]): (Item & LanePosition)[] {
  const sortedItems = [...items].sort(
    (first, second) => first.from - second.from || second.to - first.to,
  );
  const placedItems: (Item & LanePosition)[] = [];
  let group: (Item & LanePosition)[] = [];
  let laneEnds: number[] = [];

  for (const item of sortedItems) {
    if (laneEnds.every((end) => end <= item.from)) {
      group = [];
      laneEnds = [];
    }
    const freeLaneIndex = laneEnds.findIndex((end) => end <= item.from);
    const laneIndex = freeLaneIndex >= 0 ? freeLaneIndex : laneEnds.length;
    laneEnds[laneIndex] = item.to;

    const placedItem = { ...item, laneIndex, laneCount: laneEnds.length };
    if (freeLaneIndex < 0) {
      for (const member of group) member.laneCount = laneEnds.length;
    }
    group.push(placedItem);
    placedItems.push(placedItem);
  }
  return placedItems;
}
