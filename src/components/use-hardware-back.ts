import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/**
 * While `onBack` is given and the caller's screen has focus, it replaces Android's Back.
 * The caller that was enabled last is called first.
 */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  const navigation = use(NavigationContext);
  const isEnabled = onBack !== undefined && Platform.OS === 'android';
  const handleBack = useEffectEvent(() => {
    if (navigation?.isFocused() === false) return false;
    onBack?.();
    return true;
  });
  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
    return () => {
      subscription.remove();
    };
  }, [isEnabled]);
}
