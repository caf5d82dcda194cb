import type * as en from '../en/dashboard';

export const messages: typeof en.messages = {};

export const errors: typeof en.errors = {};
