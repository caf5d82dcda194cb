import { CUSTOMER_FIELDS, ITEM_FIELDS, type ImportKind } from '@domain/imports/importFields';
import { useTranslation } from 'react-i18next';

/** Returns a function that words a field. Any other text, such as a file's header, stays as it is. */
export function useFieldLabel(kind: ImportKind): (name: string) => string {
  const { t } = useTranslation();

  return (name) => {
    if (kind === 'items') {
      const field = ITEM_FIELDS.find((candidate) => candidate === name);
      return field ? t(`imports.itemFields.${field}`) : name;
    }
    const field = CUSTOMER_FIELDS.find((candidate) => candidate === name);
    return field ? t(`imports.customerFields.${field}`) : name;
  };
}
