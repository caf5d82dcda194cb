import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { colors } from '@/theme';

import { usePendingAction } from './usePendingAction';

/** The spinner shows until the promise of `onRefresh` settles. */
export function useRefreshControl(
  onRefresh: (() => unknown) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { isPending, run } = usePendingAction(onRefresh);
  if (!onRefresh) {
    return undefined;
  }
  return (
    <RefreshControl
      refreshing={isPending}
      onRefresh={() => void run()}
      tintColor={colors.primary}
      colors={[colors.primary]}
    />
  );
}
