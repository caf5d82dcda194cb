// On Hermes every localeCompare call creates a native collator, which makes long sorts slow.
const collator = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });

/** Orders text as users read it: "room 2" comes before "Room 10". */
export function compareNames(first: string, second: string): number {
  return collator.compare(first, second);
}

export function compareByName(first: { name: string }, second: { name: string }): number {
  return compareNames(first.name, second.name);
}

/** Orders by UTF-16 code unit, which is chronological for ISO dates and instants. */
export function compareStrings(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}
