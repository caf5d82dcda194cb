// Stays are booked and charged by date. These times only place them in the day view.

export const CHECK_IN_TIME = '14:00';
export const CHECK_OUT_TIME = '12:00';
/** For a pet that arrives and leaves on one date. */
export const DAY_CARE_END_TIME = '23:59';
