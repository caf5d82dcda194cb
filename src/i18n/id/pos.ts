import type * as en from '../en/pos';

export const messages: typeof en.messages = {};

export const errors: typeof en.errors = {};
