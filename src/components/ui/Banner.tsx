import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, tones, type Tone } from '@/theme';

import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** Makes the whole banner a button. Not for use together with `action`. */
  onPress?: () => void;
  action?: Pick<ButtonProps, 'label' | 'onPress'>;
}

const DEFAULT_ICONS: Partial<Record<Tone, IconName>> = {
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  error: 'alert-circle-outline',
};

// An 8-digit hex colour's alpha channel: 15%.
const BORDER_ALPHA = '26';

export function Banner({
  message,
  title,
  tone = 'brand',
  icon = DEFAULT_ICONS[tone] ?? 'information-circle-outline',
  onPress,
  action,
}: BannerProps): ReactElement {
  const { tint, solid } = tones[tone];
  const textTone = tone === 'brand' ? 'default' : tone;
  const bannerStyle = [styles.banner, { backgroundColor: tint, borderColor: solid + BORDER_ALPHA }];

  const content = (
    <>
      <Icon name={icon} tone={tone} />
      <View style={styles.texts}>
        {title ? (
          <Text weight="bold" tone={textTone}>
            {title}
          </Text>
        ) : null}
        <Text variant="label" weight={title ? 'regular' : 'medium'} tone={textTone}>
          {message}
        </Text>
      </View>
    </>
  );

  if (onPress) {
    return (
      <Touchable onPress={() => onPress()} style={bannerStyle}>
        {content}
        <Icon name="chevron-forward" size={16} tone={tone} />
      </Touchable>
    );
  }
  return (
    <View role={tone === 'error' ? 'alert' : undefined} style={bannerStyle}>
      {content}
      {action && (
        <View style={styles.action}>
          <Button {...action} variant="ghost" size="small" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  texts: { flex: 1, paddingVertical: spacing.md },
  action: { maxWidth: '45%', marginLeft: -spacing.md, marginRight: -spacing.lg },
});
