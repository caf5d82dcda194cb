import type * as en from '../en/cash';

export const messages: typeof en.messages = {};

export const errors: typeof en.errors = {};
