import { typography } from '@hearthfile/design-tokens';

import { createStyles } from '../theme/createStyles';

/** An outline thickens the border without moving the text. */
export const useInputStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  box: {
    minHeight: sizes.inputHeight,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  focused: { borderColor: colors.accent, outlineColor: colors.accent, outlineWidth: 1 },
  warning: {
    borderColor: colors.warningBorder,
    outlineColor: colors.warningBorder,
    outlineWidth: 1,
    backgroundColor: colors.warningSurface,
  },
  error: { borderColor: colors.danger, outlineColor: colors.danger, outlineWidth: 1 },
  // No lineHeight: on iOS it pushes the text of a one-line input off center.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: sizes.cardPadding,
    paddingVertical: spacing.md,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 98, lineHeight: typography.body.lineHeight, textAlignVertical: 'top' },
}));
