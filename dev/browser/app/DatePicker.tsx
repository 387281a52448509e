import { colorsByScheme, radii, sizes, spacing, typography } from '@hearthfile/design-tokens';
import type { DatePickerProps } from '@hearthfile/ui';
import type { ReactElement } from 'react';

export function DatePicker({
  value,
  minimumDate,
  maximumDate,
  accessibilityLabel,
  colorScheme,
  accentColor,
  onChange,
}: DatePickerProps): ReactElement {
  const colors = colorsByScheme[colorScheme];

  return (
    <input
      type="date"
      aria-label={accessibilityLabel}
      // Uncontrolled, because a partly typed year, such as 0019, is out of range and not reported.
      defaultValue={value}
      min={minimumDate}
      max={maximumDate}
      required
      onChange={({ target }) => {
        if (target.validity.valid) onChange(target.value);
      }}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        minHeight: sizes.inputHeight,
        paddingInline: spacing.lg,
        border: `1px solid ${colors.controlBorder}`,
        borderRadius: radii.control,
        outlineColor: accentColor,
        backgroundColor: colors.surface,
        color: colors.text,
        colorScheme,
        fontFamily: typography.body.fontFamily,
        fontSize: typography.body.fontSize,
      }}
    />
  );
}
