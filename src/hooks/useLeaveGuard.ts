import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

export interface LeaveGuard {
  /** True while an attempt to leave waits for confirmLeave or cancelLeave. */
  isConfirming: boolean;
  confirmLeave: () => void;
  cancelLeave: () => void;
  /** Lets the screen be removed without asking. Call it before navigating away after a save. */
  allowLeave: () => void;
}

/**
 * While isActive, intercepts the back arrow, Android Back and the iOS swipe-back gesture. While
 * isSaving, it ignores them: the changes can no longer be discarded.
 */
export function useLeaveGuard(isActive: boolean, isSaving = false): LeaveGuard {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  const isLeaveAllowed = useRef(false);

  usePreventRemove(isActive || isSaving, ({ data }) => {
    if (isLeaveAllowed.current) {
      navigation.dispatch(data.action);
    } else if (!isSaving) {
      setPendingAction(data.action);
    }
  });

  return {
    isConfirming: pendingAction !== null,
    confirmLeave: () => {
      setPendingAction(null);
      if (pendingAction !== null) {
        navigation.dispatch(pendingAction);
      }
    },
    cancelLeave: () => setPendingAction(null),
    allowLeave: () => {
      isLeaveAllowed.current = true;
    },
  };
}
