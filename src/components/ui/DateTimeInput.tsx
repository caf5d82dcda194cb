import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { clamp } from 'date-fns/clamp';
import { format as formatPattern } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, View } from 'react-native';

import { useFormat } from '@/i18n';
import { colors } from '@/theme';

import { Button } from './Button';
import type { DateTimeInputProps } from './DateTimeFieldProps';
import { PickerField } from './PickerField';
import { Sheet } from './Sheet';

const VALUE_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** Android opens its own dialog. On iOS the picker is a view, so it is shown in a Sheet. */
export function DateTimeInput({
  mode,
  value,
  onChange,
  min,
  max,
  ...fieldProps
}: DateTimeInputProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [iosDraft, setIosDraft] = useState<Date | null>(null);

  const pattern = VALUE_PATTERNS[mode];
  const parseValue = (text: string | null | undefined): Date | undefined =>
    text ? parse(text, pattern, new Date()) : undefined;
  const limits = { minimumDate: parseValue(min), maximumDate: parseValue(max) };

  function commitDate(date: Date): void {
    setIosDraft(null);
    onChange(formatPattern(date, pattern));
  }

  function openPicker(): void {
    Keyboard.dismiss();
    const date = parseValue(value) ?? new Date();
    const initialDate = clamp(date, {
      start: limits.minimumDate ?? date,
      end: limits.maximumDate ?? Math.max(+date, +(limits.minimumDate ?? date)),
    });
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        mode,
        value: initialDate,
        is24Hour: true,
        ...limits,
        onValueChange: (_event, selectedDate) => commitDate(selectedDate),
      });
    } else {
      setIosDraft(initialDate);
    }
  }

  return (
    <View>
      <PickerField
        {...fieldProps}
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        valueText={value && mode === 'date' ? format.date(value) : value}
        onPress={openPicker}
      />
      {iosDraft && (
        <Sheet
          visible
          title={fieldProps.label}
          onClose={() => setIosDraft(null)}
          footer={<Button label={t('common.done')} onPress={() => commitDate(iosDraft)} />}
        >
          <DateTimePicker
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            value={iosDraft}
            {...limits}
            locale={format.language}
            themeVariant="light"
            accentColor={colors.primary}
            onValueChange={(_event, selectedDate) => setIosDraft(selectedDate)}
            style={{ alignSelf: 'center' }}
          />
        </Sheet>
      )}
    </View>
  );
}
