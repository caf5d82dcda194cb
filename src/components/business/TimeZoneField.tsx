import { getCalendars } from 'expo-localization';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/ui';

// Hermes cannot list time zones. The device's own zone is always offered besides these.
const CITIES_BY_REGION = {
  Asia: `Jakarta Makassar Jayapura Almaty Baghdad Bangkok Colombo Dhaka Dubai Ho_Chi_Minh Hong_Kong
    Jerusalem Karachi Kathmandu Kolkata Kuala_Lumpur Kuwait Manila Riyadh Seoul Shanghai Singapore
    Taipei Tashkent Tehran Tokyo Yangon`,
  Africa: 'Accra Algiers Cairo Casablanca Johannesburg Lagos Nairobi',
  America: `Anchorage Argentina/Buenos_Aires Bogota Chicago Denver Halifax Lima Los_Angeles
    Mexico_City New_York Phoenix Santiago Sao_Paulo St_Johns Toronto Vancouver`,
  Australia: 'Adelaide Brisbane Darwin Perth Sydney',
  Europe: `Amsterdam Athens Berlin Dublin Helsinki Istanbul Kyiv Lisbon London Madrid Moscow Paris
    Rome Stockholm Warsaw Zurich`,
  Pacific: 'Auckland Fiji Honolulu',
};

const COMMON_TIME_ZONES = Object.entries(CITIES_BY_REGION).flatMap(([region, cities]) =>
  cities.split(/\s+/).map((city) => `${region}/${city}`),
);

interface TimeZoneFieldProps {
  value: string;
  onChange: (timeZone: string) => void;
}

export function TimeZoneField({ value, onChange }: TimeZoneFieldProps): ReactElement {
  const { t } = useTranslation();
  const deviceTimeZone = getCalendars()[0]?.timeZone ?? value;
  const options = [...new Set([deviceTimeZone, value, ...COMMON_TIME_ZONES])].map((timeZone) => ({
    value: timeZone,
    label: timeZone.replaceAll('_', ' ').split('/').reverse().join(', '),
  }));

  return (
    <SelectField
      label={t('account.business.timeZone')}
      hint={t('account.business.timeZoneHint')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
