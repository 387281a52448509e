import { mapValues } from 'es-toolkit';
import { StyleSheet } from 'react-native';

import { type Theme, themes, useTheme } from './theme';

/** Builds one style sheet a color scheme, and returns the hook that selects the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme = mapValues(themes, (theme) => StyleSheet.create(buildStyles(theme)));
  return function useStyles() {
    return stylesByScheme[useTheme().colorScheme];
  };
}
