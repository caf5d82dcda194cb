export const messages = {
  charts: {
    seriesSummary: '{{label}}. Highest: {{highest}}. Lowest: {{lowest}}. Latest: {{latest}}.',
    heatmapSummary: '{{label}}. Highest: {{highest}}.',
    low: 'Less',
    high: 'More',
    points: '{{size}} pts',
    versus: '{{change}} vs {{period}}',
    up: 'Up {{change}}',
    down: 'Down {{change}}',
    flat: 'Unchanged, {{change}}',
  },
};

export const errors = {};
