import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui';

export function RecordButton({ petId }: { petId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <IconButton
      icon="time-outline"
      label={t('clinic.record.title')}
      onPress={() => navigation.navigate('MedicalRecord', { petId })}
    />
  );
}
