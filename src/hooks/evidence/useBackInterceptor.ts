import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

/**
 * While isActive, calls onBack in place of going back, also for Android Back and the iOS swipe-back
 * gesture. Returns a function that goes back regardless.
 */
export function useBackInterceptor(isActive: boolean, onBack: () => void): () => void {
  const navigation = useNavigation();
  const isLeaving = useRef(false);

  usePreventRemove(isActive, ({ data }) => {
    if (isLeaving.current) {
      navigation.dispatch(data.action);
    } else {
      onBack();
    }
  });

  return () => {
    isLeaving.current = true;
    navigation.goBack();
  };
}
