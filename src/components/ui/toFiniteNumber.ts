/** Reads a form's number as 0 while it is empty or malformed, so that a total can still be shown. */
export function toFiniteNumber(value: number | null | undefined): number {
  return value && Number.isFinite(value) ? value : 0;
}
