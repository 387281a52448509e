import {
  applySelection,
  countAttachedFiles,
  listExportCategories,
  type ProfileContent,
} from '@hearthfile/pdf';
import {
  CardList,
  COMPACT_MAX_FONT_SCALE,
  createStyles,
  type Option,
  SegmentedControl,
  Text,
} from '@hearthfile/ui';
import { xor } from 'es-toolkit';
import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';

import { useSetting } from '../app/AppRuntime';
import { TaskScreen } from '../common/TaskScreen';
import { describeSelection } from './describeSelection';
import { ExportActions } from './ExportActions';
import { DEFAULT_EXPORT_OPTIONS, ExportOptions } from './ExportOptions';
import { SelectionRow } from './SelectionRow';
import { buildSelectionTree, listVisibleNodes, setNodeChecked } from './selectionTree';

type Scope = 'wholeProfile' | 'parts';

const SCOPE_OPTIONS: Option<Scope>[] = [
  { value: 'wholeProfile', label: 'Whole profile' },
  { value: 'parts', label: 'Choose parts' },
];

export function ExportForm({
  title,
  content,
}: {
  title: string;
  content: ProfileContent;
}): ReactNode {
  const styles = useStyles();
  const [hiddenCategories] = useSetting('hiddenCategories');
  const [scope, setScope] = useState<Scope>('wholeProfile');
  const [checkedIds, setCheckedIds] = useState<string[]>([]);
  const [expandedKeys, setExpandedKeys] = useState<string[]>([]);
  const [options, setOptions] = useState(DEFAULT_EXPORT_OPTIONS);
  const tree = useMemo(() => buildSelectionTree(listExportCategories(content)), [content]);

  const itemIds = scope === 'parts' ? checkedIds : null;
  const selected = applySelection(content, itemIds);
  const section =
    scope === 'parts'
      ? { key: scope, title: 'Choose what to include', data: listVisibleNodes(tree, expandedKeys) }
      : { key: scope, title: 'What’s included', data: tree };

  return (
    <TaskScreen
      title={title}
      footer={
        <>
          <Text
            variant="caption"
            color="textMuted"
            align="center"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {describeSelection(selected, options.shouldIncludeAttachments, hiddenCategories)}
          </Text>
          <ExportActions profileId={content.profile.id} selection={{ ...options, itemIds }} />
        </>
      }
    >
      <CardList
        header={
          <View style={styles.scope}>
            <SegmentedControl
              label="What to share"
              options={SCOPE_OPTIONS}
              value={scope}
              onChange={setScope}
            />
          </View>
        }
        sections={[section]}
        getKey={(node) => node.key}
        renderRow={(node) => (
          <SelectionRow
            node={node}
            selectedIds={itemIds}
            isExpanded={expandedKeys.includes(node.key)}
            onCheckedChange={(isChecked) =>
              setCheckedIds((ids) => setNodeChecked(node, isChecked, ids))
            }
            onToggleExpanded={() => setExpandedKeys((keys) => xor(keys, [node.key]))}
          />
        )}
        footer={
          <ExportOptions
            attachmentCount={countAttachedFiles(selected)}
            values={options}
            onChange={setOptions}
          />
        }
      />
    </TaskScreen>
  );
}

const useStyles = createStyles(({ spacing }) => ({ scope: { paddingTop: spacing.lg } }));
