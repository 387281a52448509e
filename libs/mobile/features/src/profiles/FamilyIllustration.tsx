import { createStyles, IconTile } from '@hearthfile/ui';
import House from 'lucide-react-native/icons/house';
import PawPrint from 'lucide-react-native/icons/paw-print';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { View } from 'react-native';

export function FamilyIllustration(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.leftTile}>
        <IconTile icon={PawPrint} palette="lime" size={64} />
      </View>
      <View style={styles.centerTile}>
        <IconTile icon={UsersRound} palette="indigo" size={80} />
      </View>
      <View style={styles.rightTile}>
        <IconTile icon={House} palette="teal" size={64} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  leftTile: { transform: [{ rotate: '-10deg' }] },
  centerTile: {
    zIndex: 1,
    marginHorizontal: -spacing.sm,
    padding: spacing.xs,
    borderRadius: 28,
    backgroundColor: colors.background,
  },
  rightTile: { transform: [{ rotate: '10deg' }] },
}));
