import type * as en from '../en/clinic';

export const messages: typeof en.messages = {};

export const errors: typeof en.errors = {};
