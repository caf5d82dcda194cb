import { useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { ErrorBoundary } from '@/components/ErrorBoundary';

/** In browsers an inactive tab is only covered, so without this its controls would take focus. */
export function TabScene({ children }: { children: ReactNode }): ReactElement {
  const route = useRoute();
  const isActive = useNavigationState((state) => state.routes[state.index]?.key === route.key);
  const isHidden = Platform.OS === 'web' && !isActive;

  return (
    <View style={{ flex: 1, display: isHidden ? 'none' : 'flex' }}>
      <ErrorBoundary>{children}</ErrorBoundary>
    </View>
  );
}
