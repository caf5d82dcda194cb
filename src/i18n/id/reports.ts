import type * as en from '../en/reports';

export const messages: typeof en.messages = {
  charts: {
    seriesSummary: '{{label}}. Tertinggi: {{highest}}. Terendah: {{lowest}}. Terakhir: {{latest}}.',
    heatmapSummary: '{{label}}. Tertinggi: {{highest}}.',
    low: 'Sepi',
    high: 'Ramai',
    points: '{{size}} poin',
    versus: '{{change}} vs {{period}}',
    up: 'Naik {{change}}',
    down: 'Turun {{change}}',
    flat: 'Tetap, {{change}}',
  },
};

export const errors: typeof en.errors = {};
