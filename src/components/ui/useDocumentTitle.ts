import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';

import { DetailPaneContext } from './SplitView';

/** Sets the route's `title` option, from which the navigator names the browser tab. */
export function useDocumentTitle(title: string | undefined): void {
  const navigation = use(NavigationContext);
  const isDetailPane = use(DetailPaneContext);

  useEffect(() => {
    if (!isDetailPane) {
      navigation?.setOptions({ title });
    }
  }, [navigation, isDetailPane, title]);
}
