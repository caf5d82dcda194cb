import { getCalendars } from 'expo-localization';
import type { ReactElement, ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { FormatProvider } from '@/i18n';

import { OverlayHost } from './OverlayHost';
import { OverlayProvider } from './OverlayProvider';

interface UiProviderProps {
  /** The business's currency and the branch's time zone. The defaults apply before sign-in. */
  currency?: string;
  currencyExponent?: number;
  timeZone?: string;
  children: ReactNode;
}

export function UiProvider({
  currency = 'IDR',
  currencyExponent = 0,
  timeZone = getCalendars()[0]?.timeZone ?? 'UTC',
  children,
}: UiProviderProps): ReactElement {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <FormatProvider currency={currency} currencyExponent={currencyExponent} timeZone={timeZone}>
        <OverlayProvider>
          {children}
          <OverlayHost isRoot />
        </OverlayProvider>
      </FormatProvider>
    </SafeAreaProvider>
  );
}
