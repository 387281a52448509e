import { type ReactNode, useContext, useImperativeHandle, useRef, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { MAX_FONT_SCALES } from '../content/Text';
import { IsCoveredContext } from '../overlays/Coverable';
import { useTheme } from '../theme/theme';
import { Field, type FieldHandle, type FieldProps } from './Field';
import { useInputStyles } from './useInputStyles';

/** Autocorrect is off for one-line values: it would rewrite names and drugs. */
const INPUT_PROPS_BY_KIND = {
  text: { autoCorrect: false },
  name: { autoCorrect: false, autoCapitalize: 'words' },
  identifier: { autoCorrect: false, autoCapitalize: 'none' },
  code: { autoCorrect: false, autoCapitalize: 'characters', multiline: true, scrollEnabled: false },
  email: { autoCorrect: false, autoCapitalize: 'none', inputMode: 'email' },
  phone: { inputMode: 'tel' },
  decimal: { inputMode: 'decimal' },
  integer: { inputMode: 'numeric' },
  multiline: { multiline: true, scrollEnabled: false },
} satisfies Record<string, TextInputProps>;

export type TextFieldKind = keyof typeof INPUT_PROPS_BY_KIND;

interface TextFieldProps extends FieldProps {
  value: string;
  /** Selects the keyboard. */
  kind?: TextFieldKind;
  placeholder?: string;
  onChange: (value: string) => void;
}

export function TextField({
  ref,
  value,
  kind = 'text',
  placeholder,
  onChange,
  ...fieldProps
}: TextFieldProps): ReactNode {
  const styles = useInputStyles();
  const { colors, colorScheme } = useTheme();
  const isCovered = useContext(IsCoveredContext);
  const fieldRef = useRef<FieldHandle>(null);
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  useImperativeHandle(
    ref,
    () => ({
      focus: () => {
        inputRef.current?.focus();
        fieldRef.current?.focus();
      },
    }),
    [],
  );

  function handleFocus(): void {
    setIsFocused(true);
    fieldRef.current?.focus();
  }

  const { label, error, warning } = fieldProps;
  return (
    <Field ref={fieldRef} {...fieldProps}>
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          Boolean(warning) && styles.warning,
          Boolean(error) && styles.error,
        ]}
      >
        <TextInput
          {...INPUT_PROPS_BY_KIND[kind]}
          ref={inputRef}
          aria-label={label}
          accessibilityHint={error ?? warning}
          value={value}
          readOnly={isCovered}
          placeholder={placeholder}
          placeholderTextColor={colors.textMuted}
          autoComplete="off"
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={MAX_FONT_SCALES.body}
          onChangeText={onChange}
          onFocus={handleFocus}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, 'multiline' in INPUT_PROPS_BY_KIND[kind] && styles.multiline]}
        />
      </View>
    </Field>
  );
}
