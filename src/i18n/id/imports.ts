import type * as en from '../en/imports';

export const messages: typeof en.messages = {};

export const errors: typeof en.errors = {};
