import type * as en from '../en/bookings';

export const messages: typeof en.messages = {};

export const errors: typeof en.errors = {};
