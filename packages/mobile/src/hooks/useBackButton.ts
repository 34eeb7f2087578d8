// Handles Android's Back button with `onPress` while the component is mounted.

import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

export function useBackButton(onPress: () => void, isEnabled = true): void {
  const handlePress = useEffectEvent(onPress);

  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        handlePress();
        return true;
      }
    );
    return () => subscription.remove();
  }, [isEnabled]);
}
