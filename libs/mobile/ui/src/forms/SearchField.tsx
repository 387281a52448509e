import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode, Ref } from 'react';
import { TextInput, View } from 'react-native';

import { Icon } from '../content/Icon';
import { MAX_FONT_SCALES } from '../content/Text';
import { IconButton } from '../controls/IconButton';
import { useTheme } from '../theme/theme';
import { useInputStyles } from './useInputStyles';

interface SearchFieldProps {
  ref?: Ref<TextInput>;
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  autoFocus?: boolean;
  maxLength?: number;
  onChange: (value: string) => void;
}

export function SearchField({ label, onChange, ...inputProps }: SearchFieldProps): ReactNode {
  const styles = useInputStyles();
  const { colors, colorScheme, sizes } = useTheme();
  return (
    <View style={[styles.box, { paddingLeft: sizes.cardPadding }]}>
      <Icon icon={Search} color={colors.textMuted} />
      <TextInput
        {...inputProps}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textMuted}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={MAX_FONT_SCALES.body}
        onChangeText={onChange}
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          label="Clear search"
          icon={X}
          size={20}
          color={colors.textMuted}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}
