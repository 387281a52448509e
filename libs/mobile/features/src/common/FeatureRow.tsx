import { createStyles, IconTile, type PaletteName, Text } from '@hearthfile/ui';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

interface FeatureRowProps {
  icon: LucideIcon;
  palette: PaletteName;
  title: string;
  description: string;
}

export function FeatureRow({ icon, palette, title, description }: FeatureRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View accessible style={styles.row}>
      <IconTile icon={icon} palette={palette} size={44} />
      <View style={styles.texts}>
        <Text weight="semibold">{title}</Text>
        <Text variant="secondary" color="textMuted">
          {description}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  row: { flexDirection: 'row', gap: sizes.contentGap, paddingTop: spacing.sm },
  texts: { flex: 1 },
}));
