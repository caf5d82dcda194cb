export const messages = {};

export const errors = {};
