import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SheetPortal } from './SheetHost';
import { useDialogProps } from './useDialogProps';

interface FullScreenOverlayProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** Covers the whole screen for as long as it is mounted. */
export function FullScreenOverlay({ title, onClose, children }: FullScreenOverlayProps): ReactNode {
  const dialogProps = useDialogProps(title, onClose);
  return (
    <SheetPortal>
      <View {...dialogProps} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </SheetPortal>
  );
}
