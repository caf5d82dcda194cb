import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { use } from 'react';

import { useIsWideLayout } from '@/theme';

import { DetailPaneContext } from './SplitView';

interface ScreenPlacement {
  /** Defined only for a screen that was pushed on a stack. */
  goBack: (() => void) | undefined;
  hasTabBar: boolean;
}

/** Reads the contexts directly, because a Screen is also used outside a navigator. */
export function useScreenPlacement(): ScreenPlacement {
  const navigation = use(NavigationContext);
  const route = use(NavigationRouteContext);
  const isDetailPane = use(DetailPaneContext);
  const isWide = useIsWideLayout();

  const state = navigation?.getState();
  const isPushed = state?.type === 'stack' && state.routes[0]?.key !== route?.key;
  return {
    goBack: isPushed && !isDetailPane ? () => navigation?.goBack() : undefined,
    hasTabBar: state?.type === 'tab' && !isWide,
  };
}
