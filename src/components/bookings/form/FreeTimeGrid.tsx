import { findNextFreePeriod, listFreePeriods } from '@domain/bookings/freeTimes';
import { getTimePart } from '@domain/bookings/wallClock';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, Card, Grid, Text, Touchable } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useRecord } from '@/sync/hooks';
import { colors, radii, sizes } from '@/theme';

import { AlternativeButton } from './AlternativeButton';
import { useAppointmentSearch } from './useAppointmentSearch';
import type { BookingForm } from './useBookingForm';

export function FreeTimeGrid({ bookingForm }: { bookingForm: BookingForm }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { can } = useSession();
  const { draft, booking, refusal, updateDraft } = bookingForm;
  const staff = useRecord('staff', draft.staffId);
  const search = useAppointmentSearch(booking);

  if (search.hours.length === 0) {
    const setHours = {
      label: t('bookings.form.setHours'),
      onPress: () => navigation.navigate('DoctorSlots', { staffId: staff?.id }),
    };
    return (
      <Banner
        tone="warning"
        message={t('bookings.form.noHours', { name: staff?.name })}
        action={can('manageBusiness') ? setHours : undefined}
      />
    );
  }

  const freeTimes = listFreePeriods(draft.date, search).map((period) => getTimePart(period.start));
  if (freeTimes.length === 0) {
    // A refusal already offers the next free time.
    const nextPeriod = refusal ? null : findNextFreePeriod(search);
    return (
      <Card>
        <Text tone="muted" align="center">
          {t('bookings.form.noFreeTimes')}
        </Text>
        {nextPeriod && <AlternativeButton period={nextPeriod} bookingForm={bookingForm} />}
      </Card>
    );
  }

  return (
    <View role="radiogroup" aria-label={t('bookings.form.freeTimes')}>
      <Grid columns={4} wideColumns={7} gap="sm">
        {freeTimes.map((time) => (
          <Touchable
            key={time}
            role="radio"
            aria-checked={time === draft.time}
            onPress={() => updateDraft({ time })}
            style={[styles.time, time === draft.time && styles.selected]}
          >
            <Text weight="medium" tone={time === draft.time ? 'inverse' : 'default'}>
              {time}
            </Text>
          </Touchable>
        ))}
      </Grid>
    </View>
  );
}

const styles = StyleSheet.create({
  time: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
});
