import { useContext, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

import { IsCoveredContext } from './Coverable';

/** Takes Android's back gesture from the navigator while the caller is mounted and not covered. */
export function useSystemBack(onBack: () => void): void {
  const isCovered = useContext(IsCoveredContext);
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (Platform.OS !== 'android' || isCovered) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isCovered]);
}
