import { createContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export const IsCoveredContext = createContext(false);

interface CoverableProps {
  isCovered: boolean;
  children: ReactNode;
}

/** While covered, its children stay mounted but cannot be seen, touched or read aloud. */
export function Coverable({ isCovered, children }: CoverableProps): ReactNode {
  return (
    <View
      aria-hidden={isCovered}
      collapsable={false}
      style={[styles.container, isCovered && styles.covered]}
    >
      <IsCoveredContext value={isCovered}>{children}</IsCoveredContext>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  // Not `display: 'none'`: that unmounts the native views, and the navigator's state with them.
  covered: { opacity: 0, pointerEvents: 'none' },
});
