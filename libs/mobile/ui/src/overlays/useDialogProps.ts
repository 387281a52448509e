import { useEffect } from 'react';
import { Keyboard, type ViewProps } from 'react-native';

import { useAnnouncement } from '../content/useAnnouncement';
import { useSystemBack } from './useSystemBack';

/** A dialog hides the keyboard, announces itself, and closes on system back or escape. */
export function useDialogProps(title: string, onClose: () => void): ViewProps {
  useEffect(() => Keyboard.dismiss(), []);
  useAnnouncement(title);
  useSystemBack(onClose);
  return {
    role: 'dialog',
    'aria-modal': true,
    // A native View ignores aria-modal. It would be flattened, and never receive the escape gesture.
    accessibilityViewIsModal: true,
    'aria-label': title,
    onAccessibilityEscape: onClose,
  };
}
