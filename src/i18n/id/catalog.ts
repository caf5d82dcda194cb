import type * as en from '../en/catalog';

export const messages: typeof en.messages = {};

export const errors: typeof en.errors = {};
