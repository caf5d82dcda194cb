import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { colors, radii } from '@/theme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { getInputBoxStyle, inputStyles } from './inputStyles';
import { Row } from './Row';

interface SearchFieldProps {
  /** Also the accessible label. */
  placeholder: string;
  value: string;
  onChange: (text: string) => void;
  onSubmit?: (text: string) => void;
  /** For a field into which a barcode scanner types one code after another. */
  keepFocusOnSubmit?: boolean;
  /** A plain IconButton at the end, such as the barcode scanner. */
  action?: ReactNode;
  autoFocus?: boolean;
  ref?: Ref<TextInput>;
}

export function SearchField({
  placeholder,
  value,
  onChange,
  onSubmit,
  keepFocusOnSubmit,
  action,
  autoFocus,
  ref,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[getInputBoxStyle({ isFocused }), { borderRadius: radii.pill }]}>
      <Icon name="search-outline" tone="muted" />
      <TextInput
        ref={ref}
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.textMuted}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={value}
        onChangeText={onChange}
        submitBehavior={keepFocusOnSubmit ? 'submit' : 'blurAndSubmit'}
        onSubmitEditing={(event) => onSubmit?.(event.nativeEvent.text)}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={inputStyles.text}
      />
      <Row gap="none" style={inputStyles.endButton}>
        {value !== '' && (
          <IconButton
            variant="plain"
            tone="muted"
            icon="close-circle"
            label={t('common.clearSearch')}
            onPress={() => onChange('')}
          />
        )}
        {action}
      </Row>
    </View>
  );
}
