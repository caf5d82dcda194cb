import type * as en from '../en/stock';

export const messages: typeof en.messages = {};

export const errors: typeof en.errors = {};
