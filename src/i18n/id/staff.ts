import type * as en from '../en/staff';

export const messages: typeof en.messages = {};

export const errors: typeof en.errors = {};
