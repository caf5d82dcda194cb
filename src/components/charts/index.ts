export * from './BarChart';
export * from './ChangeBadge';
export type { ChartPoint } from './chartLayout';
export * from './Heatmap';
export * from './LineChart';
export * from './SparkBars';
export * from './WaterfallChart';
export type { WaterfallStep } from './waterfallSteps';
