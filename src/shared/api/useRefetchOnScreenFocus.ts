import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/** Calls `refetch` each time the user comes back to this screen. */
export function useRefetchOnScreenFocus(refetch: () => unknown): void {
  const navigation = useNavigation();
  const handleFocus = useEffectEvent(refetch);
  useEffect(() => {
    let hasBlurred = false;
    const removeBlurListener = navigation.addListener('blur', () => {
      hasBlurred = true;
    });
    const removeFocusListener = navigation.addListener('focus', () => {
      if (hasBlurred) handleFocus();
    });
    return () => {
      removeBlurListener();
      removeFocusListener();
    };
  }, [navigation]);
}
