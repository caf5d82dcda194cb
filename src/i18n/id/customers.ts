import type * as en from '../en/customers';

export const messages: typeof en.messages = {};

export const errors: typeof en.errors = {};
