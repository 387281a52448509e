import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, type Ref, useContext, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { useAnnouncement } from '../content/useAnnouncement';
import { createStyles } from '../theme/createStyles';
import { useTheme } from '../theme/theme';
import { RevealFieldContext } from './FormScrollView';

/** react-hook-form calls `focus` on the first field that has an error. */
export interface FieldHandle {
  focus(): void;
}

export interface FieldProps {
  ref?: Ref<FieldHandle>;
  label: string;
  isRequired?: boolean;
  /** Blocks saving. */
  error?: string;
  /** Highlights a value that the user should check. */
  warning?: string;
  hint?: string;
}

/** The label above a control and the message below it. */
export function Field({
  ref,
  label,
  isRequired,
  error,
  warning,
  hint,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const revealField = useContext(RevealFieldContext);
  const viewRef = useRef<View>(null);
  useImperativeHandle(ref, () => ({ focus: () => revealField(viewRef.current) }), [revealField]);
  useAnnouncement(error && `${label}: ${error}`);

  const message = error ?? warning;
  const messageColor = error ? 'danger' : 'warning';
  return (
    <View ref={viewRef} collapsable={false} style={styles.field}>
      <View style={styles.labelRow}>
        <Text variant="secondary" weight="semibold" style={styles.text}>
          {label}
        </Text>
        {isRequired && (
          <Text variant="caption" color="textMuted">
            Required
          </Text>
        )}
      </View>
      {children}
      {message ? (
        <View role={error ? 'alert' : undefined} style={styles.messageRow}>
          <Icon icon={TriangleAlert} size={15} color={colors[messageColor]} />
          <Text variant="caption" color={messageColor} style={styles.text}>
            {message}
          </Text>
        </View>
      ) : null}
      {hint ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  field: { gap: 6 },
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  messageRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
}));
