import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useConfirmDiscard } from './useConfirmDiscard';
import { useUnloadWarning } from './useUnloadWarning';

/** Asks before the screen is left. After a save, call `allowLeave` and then navigate. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): { allowLeave: () => void } {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isLeaveAllowed = useRef(false);

  useUnloadWarning(hasUnsavedChanges);
  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isLeaveAllowed.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return {
    allowLeave: () => {
      isLeaveAllowed.current = true;
    },
  };
}
