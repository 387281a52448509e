import {
  CheckboxRow,
  COMPACT_MAX_FONT_SCALE,
  createStyles,
  Icon,
  IconTile,
  Row,
  Text,
  Touchable,
  useIsLargeText,
  useTheme,
} from '@hearthfile/ui';
import { compact } from 'es-toolkit';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useSetting } from '../app/AppRuntime';
import { CATALOG_ICONS } from '../common/catalogIcons';
import { isCategoryHidden } from './describeSelection';
import { getNodeSelection, type TreeNode } from './selectionTree';

const TILE_SIZE = 32;

interface ExpandButtonProps {
  title: string;
  countLabel: string;
  isExpanded: boolean;
  onPress: () => void;
}

function ExpandButton({ title, countLabel, isExpanded, onPress }: ExpandButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={`Choose from ${title}, ${countLabel}`}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={styles.expandButton}
    >
      <Text variant="secondary" color="textMuted" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {countLabel}
      </Text>
      <Icon icon={isExpanded ? ChevronDown : ChevronRight} size={18} color={colors.textMuted} />
    </Touchable>
  );
}

interface SelectionRowProps {
  node: TreeNode;
  /** Null for the whole profile, whose rows have no controls. */
  selectedIds: readonly string[] | null;
  isExpanded: boolean;
  onCheckedChange: (isChecked: boolean) => void;
  onToggleExpanded: () => void;
}

export function SelectionRow({
  node,
  selectedIds,
  isExpanded,
  onCheckedChange,
  onToggleExpanded,
}: SelectionRowProps): ReactNode {
  const { spacing } = useTheme();
  const isLargeText = useIsLargeText();
  const [hiddenCategories] = useSetting('hiddenCategories');
  const { category, title } = node;
  const { checked, countLabel } = getNodeSelection(node, selectedIds ?? []);
  const rowProps = {
    title,
    subtitle:
      category && isCategoryHidden(category, hiddenCategories) ? 'Hidden section' : node.subtitle,
    maxSubtitleLineCount: 1,
    leading: category && !isLargeText && (
      <IconTile icon={CATALOG_ICONS[category.icon]} palette={category.tint} size={TILE_SIZE} />
    ),
  };
  if (selectedIds === null) return <Row {...rowProps} value={countLabel} />;

  return (
    <View style={{ paddingLeft: node.depth * (isLargeText ? spacing.md : spacing.xxl) }}>
      <CheckboxRow
        {...rowProps}
        // Without a label, Android replaces the name with "mixed" and never restores it.
        aria-label={compact([title, rowProps.subtitle]).join(' ')}
        checked={checked}
        onChange={onCheckedChange}
        action={
          node.children.length > 0 && (
            <ExpandButton
              title={title}
              countLabel={countLabel}
              isExpanded={isExpanded}
              onPress={onToggleExpanded}
            />
          )
        }
      />
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  expandButton: {
    minHeight: sizes.rowHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
  },
}));
