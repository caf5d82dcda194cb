import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { Card, ListCard, ListRow, Text } from '@/components/ui';
import { useFormat } from '@/i18n';

import { ImportStep } from './ImportStep';

type Question = Schemas['ImportQuestion'];

interface QuestionStepProps {
  fileName: string;
  parameter: Exclude<Question['parameter'], 'columns'>;
  question: Question;
  onAnswer: (value: string) => void;
  onBack: () => void;
}

export function QuestionStep({
  fileName,
  parameter,
  question,
  onAnswer,
  onBack,
}: QuestionStepProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { example, choices } = question;

  function describeChoice({ value, reading }: Question['choices'][number]): {
    title: string;
    subtitle?: string;
  } {
    if (parameter === 'location') return { title: reading };
    if (parameter === 'dateOrder') {
      const order = value === 'dayFirst' ? 'dayFirst' : 'monthFirst';
      return { title: format.date(reading), subtitle: t(`imports.choices.${order}`) };
    }
    // Without grouping, because a separator in the answer would be as ambiguous as the question.
    const hasFraction = reading.includes('.');
    const isDecimalMark = example.value.includes(value);
    return {
      title: hasFraction ? format.quantity(Number(reading)) : reading,
      subtitle: t(isDecimalMark ? 'imports.choices.decimals' : 'imports.choices.thousands'),
    };
  }

  return (
    <ImportStep
      step="check"
      heading={t(`imports.questions.${parameter}.heading`)}
      fileName={fileName}
      onBack={onBack}
    >
      <Text tone="muted">{t(`imports.questions.${parameter}.explanation`)}</Text>
      {parameter !== 'location' && (
        <Card gap="none" padding="xl">
          <Text
            variant="caption"
            tone="muted"
            align="center"
          >{`${t('imports.row', { number: example.rowNumber })} · ${example.column}`}</Text>
          <Text variant="display" align="center">
            {example.value}
          </Text>
        </Card>
      )}
      <ListCard>
        {choices.map((choice) => (
          <ListRow
            key={choice.value}
            icon={parameter === 'location' ? 'storefront-outline' : undefined}
            {...describeChoice(choice)}
            onPress={() => onAnswer(choice.value)}
          />
        ))}
      </ListCard>
    </ImportStep>
  );
}
