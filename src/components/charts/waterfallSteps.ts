export interface WaterfallStep {
  label: string;
  /** In the readout, if it says more than `label`. */
  title?: string;
  value: number;
  /** A balance, drawn from zero. Other steps change the running total. */
  isTotal?: boolean;
}

export interface WaterfallBar extends WaterfallStep {
  start: number;
  end: number;
}

export function stackWaterfallSteps(steps: readonly WaterfallStep[]): WaterfallBar[] {
  let runningTotal = 0;
  return steps.map((step) => {
    const start = step.isTotal ? 0 : runningTotal;
    runningTotal = start + step.value;
    return { ...step, start, end: runningTotal };
  });
}
