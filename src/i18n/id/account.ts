import type * as en from '../en/account';

export const messages: typeof en.messages = {};

export const errors: typeof en.errors = {};
