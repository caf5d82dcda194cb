const MIN_SUBSCRIBER_DIGITS = 7;
const MAX_COUNTRY_CODE_DIGITS = 3;

/** The digits without the trunk or international prefix: `0812-345` gives `812345`. */
export function getSignificantDigits(phone: string): string {
  return phone.replace(/\D/g, '').replace(/^0+/, '');
}

/** Ignores punctuation and a country code, so `+62 812 0000 0001` equals `081200000001`. */
export function isSamePhone(firstPhone: string, secondPhone: string): boolean {
  const first = getSignificantDigits(firstPhone);
  const second = getSignificantDigits(secondPhone);
  if (first === second) return first !== '';

  const [shorter, longer] = first.length < second.length ? [first, second] : [second, first];
  return (
    shorter.length >= MIN_SUBSCRIBER_DIGITS &&
    longer.length - shorter.length <= MAX_COUNTRY_CODE_DIGITS &&
    longer.endsWith(shorter)
  );
}

/** An index key: phones for which `isSamePhone` holds have the same suffix. */
export function getPhoneSuffix(phone: string): string {
  return getSignificantDigits(phone).slice(-MIN_SUBSCRIBER_DIGITS);
}
