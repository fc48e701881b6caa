import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/**
 * While `isOpen`, call `onClose` on Android's back button, and when a link or a notification opens
 * another screen. Sheets are drawn above the navigator, so an open one would cover that screen.
 */
export function useCloseOnNavigation(isOpen: boolean, onClose: () => void): void {
  const navigation = useNavigation();
  // Subscribing again would move this sheet's back handler ahead of a later sheet's.
  const closeSheet = useEffectEvent(onClose);

  useEffect(() => {
    if (!isOpen) return;
    return navigation.addListener('blur', () => closeSheet());
  }, [isOpen, navigation]);

  useEffect(() => {
    if (!isOpen || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeSheet();
      return true;
    });
    return () => subscription.remove();
  }, [isOpen]);
}
