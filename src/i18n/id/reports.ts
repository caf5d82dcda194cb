import type * as en from '../en/reports';

export const messages: typeof en.messages = {};

export const errors: typeof en.errors = {};
