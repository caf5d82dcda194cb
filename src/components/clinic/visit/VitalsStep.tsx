import { VITAL_SIGNS, type VitalSign } from '@domain/clinic/examination';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Visit } from '@/api/types';
import { Grid } from '@/components/ui';

import { useVitalsHistory } from '../record/useVitalsHistory';
import { WeightChart } from '../record/WeightChart';
import type { VisitEditor } from './useVisitEditor';
import { findPreviousValue } from './vitalChanges';
import { VitalField } from './VitalField';

interface VitalsStepProps {
  visit: Visit;
  editor: VisitEditor;
  areErrorsForced: boolean;
  onValidityChange: (sign: VitalSign, isRefused: boolean) => void;
}

export function VitalsStep({
  visit,
  editor,
  areErrorsForced,
  onValidityChange,
}: VitalsStepProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const readings = useVitalsHistory(visit.petId);

  return (
    <>
      <Grid columns={2}>
        {VITAL_SIGNS.map((sign) => (
          <VitalField
            key={sign}
            sign={sign}
            value={editor.vitals[sign]}
            previousValue={findPreviousValue(readings, visit.createdAt, sign)}
            isErrorForced={areErrorsForced}
            onChange={(value, isRefused) => {
              editor.setVital(sign, value);
              onValidityChange(sign, isRefused);
            }}
          />
        ))}
      </Grid>
      <WeightChart
        readings={readings}
        action={{
          label: t('clinic.vitals.openRecord'),
          onPress: () => navigation.navigate('MedicalRecord', { petId: visit.petId }),
        }}
      />
    </>
  );
}
