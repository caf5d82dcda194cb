import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/ui';
import { changeLanguage, LANGUAGE_NAMES, LANGUAGES, useLanguage } from '@/i18n';

export function LanguageField(): ReactElement {
  const { t } = useTranslation();
  return (
    <SelectField
      label={t('settings.language')}
      hint={t('settings.languageHint')}
      options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
      value={useLanguage()}
      onChange={changeLanguage}
    />
  );
}
