import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from './Button';
import { EmptyState } from './EmptyState';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { NoMatchState } from './NoMatchState';
import type { Option } from './Option';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { Stack } from './Stack';
import { VirtualList } from './VirtualList';

export interface OptionSheetProps<Value extends string> {
  visible: boolean;
  title: string;
  options: readonly Option<Value>[];
  selectedValues?: readonly Value[];
  /** Stays open after a selection. */
  multiple?: boolean;
  /** A button below the options, such as "New customer". Pressing it closes the sheet. */
  action?: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

const MAX_OPTIONS_WITHOUT_SEARCH = 10;

function filterOptions<Value extends string>(
  options: readonly Option<Value>[],
  query: string,
): readonly Option<Value>[] {
  const terms = query.toLowerCase().split(/\s+/).filter(Boolean);
  if (terms.length === 0) {
    return options;
  }
  return options.filter(({ label, description = '' }) => {
    const searchText = `${label} ${description}`.toLowerCase();
    return terms.every((term) => searchText.includes(term));
  });
}

export function OptionSheet<Value extends string>({
  visible,
  title,
  options,
  selectedValues = [],
  multiple,
  action,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matches = useMemo(() => filterOptions(options, query), [options, query]);
  const isSearchable = options.length > MAX_OPTIONS_WITHOUT_SEARCH;

  function closeSheet(): void {
    setQuery('');
    onClose();
  }

  function selectOption(value: Value): void {
    if (!multiple) {
      closeSheet();
    }
    onSelect(value);
  }

  function runAction(): unknown {
    closeSheet();
    return action?.onPress();
  }

  function renderOption(option: Option<Value>): ReactElement {
    const isSelected = selectedValues.includes(option.value);
    const checkboxIcon = isSelected ? 'checkbox' : 'square-outline';
    const radioIcon = isSelected ? 'checkmark-circle' : 'ellipse-outline';
    return (
      <ListRow
        key={option.value}
        role={multiple ? 'checkbox' : 'radio'}
        aria-checked={isSelected}
        title={option.label}
        subtitle={option.description}
        icon={option.icon}
        disabled={option.disabled}
        chevron={false}
        trailing={
          <Icon
            name={multiple ? checkboxIcon : radioIcon}
            size={22}
            tone={isSelected ? 'brand' : 'muted'}
          />
        }
        onPress={() => selectOption(option.value)}
      />
    );
  }

  const footer = (action || multiple) && (
    <>
      {action && <Button {...action} variant="secondary" onPress={runAction} />}
      {multiple && <Button label={t('common.done')} onPress={closeSheet} />}
    </>
  );

  return (
    <Sheet
      visible={visible}
      title={title}
      scroll={!isSearchable}
      footer={footer}
      onClose={closeSheet}
    >
      {isSearchable ? (
        <>
          <SearchField placeholder={t('common.search')} value={query} onChange={setQuery} />
          <VirtualList
            variant="plain"
            items={matches}
            getKey={(option) => option.value}
            renderItem={renderOption}
            empty={<NoMatchState query={query} onClear={() => setQuery('')} />}
          />
        </>
      ) : (
        <Stack gap="none">{options.map(renderOption)}</Stack>
      )}
      {options.length === 0 && <EmptyState icon="list-outline" title={t('common.noOptions')} />}
    </Sheet>
  );
}
