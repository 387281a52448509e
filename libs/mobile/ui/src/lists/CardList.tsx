import type { ReactElement, ReactNode } from 'react';
import { SectionList, View } from 'react-native';

import { SCROLL_PROPS, useContentStyles } from '../layout/ScreenScrollView';
import { createStyles } from '../theme/createStyles';
import { CardSegment } from './Card';
import { SectionHeader, type SectionHeaderProps } from './Section';

export interface CardListSection<Item> extends SectionHeaderProps {
  key: string;
  data: readonly Item[];
}

interface CardListProps<Item> {
  sections: readonly CardListSection<Item>[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  header?: ReactNode;
  footer?: ReactNode;
  /** Shown between the header and the footer when there are no sections. */
  emptyState?: ReactElement;
}

/** A screen's scrolling content as a virtualized list, with one card a section. */
export function CardList<Item>({
  sections,
  getKey,
  renderRow,
  header,
  footer,
  emptyState,
}: CardListProps<Item>): ReactNode {
  const styles = useStyles();
  const contentStyles = useContentStyles();
  return (
    <SectionList<Item, CardListSection<Item>>
      {...SCROLL_PROPS}
      contentContainerStyle={contentStyles.padding}
      sections={sections}
      keyExtractor={getKey}
      initialNumToRender={16}
      windowSize={7}
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={
        header ? <View style={[contentStyles.stack, styles.spaceBelow]}>{header}</View> : null
      }
      ListFooterComponent={footer ? <View style={contentStyles.stack}>{footer}</View> : null}
      ListEmptyComponent={emptyState}
      renderSectionHeader={({ section: { key, data, ...headerProps } }) => (
        <SectionHeader {...headerProps} />
      )}
      renderSectionFooter={() => <View style={styles.spaceBelow} />}
      renderItem={({ item, index, section }) => (
        <CardSegment isFirst={index === 0} isLast={index === section.data.length - 1}>
          {renderRow(item)}
        </CardSegment>
      )}
    />
  );
}

const useStyles = createStyles(({ sizes }) => ({
  spaceBelow: { paddingBottom: sizes.contentGap },
}));
