import { formatDate } from '@hearthfile/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { IconButton } from '../controls/IconButton';
import { Touchable } from '../controls/Touchable';
import { createStyles } from '../theme/createStyles';
import { useTheme } from '../theme/theme';
import { DatePrompt } from './DatePrompt';
import { Field, type FieldProps } from './Field';
import { useInputStyles } from './useInputStyles';

interface DateFieldProps extends FieldProps {
  /** `YYYY-MM-DD`, or empty. */
  value: string;
  maximumDate?: string;
  onChange: (value: string) => void;
}

export function DateField({
  value,
  maximumDate,
  onChange,
  ...fieldProps
}: DateFieldProps): ReactNode {
  const styles = useStyles();
  const inputStyles = useInputStyles();
  const { colors } = useTheme();
  const [isPromptOpen, setIsPromptOpen] = useState(false);

  const { label, error, warning } = fieldProps;
  const valueText = value ? formatDate(value) : 'Choose a date';
  return (
    <Field {...fieldProps}>
      <View
        style={[
          inputStyles.box,
          Boolean(warning) && inputStyles.warning,
          Boolean(error) && inputStyles.error,
        ]}
      >
        <Touchable
          aria-label={`${label}, ${valueText}`}
          accessibilityHint={error ?? warning}
          onPress={() => setIsPromptOpen(true)}
          style={styles.button}
        >
          <Text color={value ? 'text' : 'textMuted'} style={styles.value}>
            {valueText}
          </Text>
          {value === '' && <Icon icon={Calendar} color={colors.textMuted} />}
        </Touchable>
        {value !== '' && (
          <IconButton
            label={`Clear ${label}`}
            icon={X}
            size={20}
            color={colors.textMuted}
            onPress={() => onChange('')}
          />
        )}
      </View>
      {isPromptOpen && (
        <DatePrompt
          title={label}
          value={value}
          maximumDate={maximumDate}
          onChange={onChange}
          onClose={() => setIsPromptOpen(false)}
        />
      )}
    </Field>
  );
}

const useStyles = createStyles(({ radii, sizes }) => ({
  button: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: sizes.cardPadding,
    borderRadius: radii.control,
  },
  value: { flex: 1 },
}));
