export const messages = {
  required: 'This is required.',
  invalid: "This isn't valid.",
  email: 'Enter an e-mail address like name@example.com.',
  number: 'Enter a valid number.',
  integer: 'Enter a whole number.',
  decimal: 'Enter a number with at most {{maxDecimals}} decimal places.',
  min: 'Enter {{limit, number}} or more.',
  max: 'Enter {{limit, number}} or less.',
  greaterThan: 'Enter more than {{limit, number}}.',
  lessThan: 'Enter less than {{limit, number}}.',
  amountTooLarge: 'This amount is too large.',
  minLength: 'Use at least {{limit, number}} characters.',
  maxLength: 'Use at most {{limit, number}} characters.',
  minItems: 'Choose at least {{limit, number}}.',
  maxItems: 'Choose at most {{limit, number}}.',
};

/** Keyed by the `params.rule` of the domain's field checks. */
export const errors = {
  decimals: messages.decimal,
  text: "This has a character that can't be saved. Type it again.",
  timeZone: 'Choose a time zone from the list.',
  year: 'Choose a date from 1900 to 2199.',
};
