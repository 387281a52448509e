import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../content/Text';
import { createStyles } from '../theme/createStyles';

/** Beside an avatar, a longer name is set smaller. */
const MAX_LARGE_TITLE_LENGTH = 24;

interface ScreenTitleProps {
  title: string;
  subtitle?: string;
  /** `display` is for the first screen of a tab. */
  variant?: 'display' | 'heading' | 'title';
  leading?: ReactNode;
}

export function ScreenTitle({
  title,
  subtitle,
  variant = 'heading',
  leading,
}: ScreenTitleProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.texts}>
        <Text
          role="heading"
          variant={title.length > MAX_LARGE_TITLE_LENGTH && leading ? 'title' : variant}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ sizes }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: sizes.contentGap },
  texts: { flex: 1, gap: 2 },
}));
