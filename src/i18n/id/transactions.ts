import type * as en from '../en/transactions';

export const messages: typeof en.messages = {};

export const errors: typeof en.errors = {};
