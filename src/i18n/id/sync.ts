import type * as en from '../en/sync';

export const messages: typeof en.messages = {};

export const errors: typeof en.errors = {};
