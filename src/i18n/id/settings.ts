import type * as en from '../en/settings';

export const messages: typeof en.messages = {};

export const errors: typeof en.errors = {};
