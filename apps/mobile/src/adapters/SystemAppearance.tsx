import type { SystemAppearanceProps } from '@hearthfile/ui';
import { useEffect } from 'react';
import { Appearance } from 'react-native';

export function SystemAppearance({ preference }: SystemAppearanceProps): null {
  useEffect(() => {
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
  }, [preference]);
  return null;
}
