import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useCommonTranslation } from '@/infrastructure/localization';
import { spacing } from '@/infrastructure/theme';

import { SectionLabel } from '../content/SectionLabel';
import { Button } from '../controls/Button';
import { Skeleton } from '../feedback/Skeleton';
import { getVisibleData, QueryFallback, type QueryState } from './QueryContent';
import { ScrollContent } from './Screen';
import { useContentInsets } from './useContentInsets';
import { usePullToRefresh } from './usePullToRefresh';

interface ListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** A label is drawn above each run of consecutive items with the same section title. */
  getSectionTitle?: (item: Item) => string | undefined;
  header?: ReactNode;
  footer?: ReactNode;
  emptyState: ReactNode;
  /** Keeps the last item in view and above the keyboard, as in a conversation. */
  followsLastItem?: boolean;
  onRefresh?: () => unknown;
  onEndReached?: () => void;
}

/** A virtualized list that fills the screen below the header. */
export function List<Item>({
  items,
  getKey,
  renderItem,
  getSectionTitle,
  header,
  footer,
  emptyState,
  followsLastItem = false,
  onRefresh,
  onEndReached,
}: ListProps<Item>) {
  const insets = useContentInsets();
  const refreshProps = usePullToRefresh(onRefresh);
  const listRef = useRef<FlashListRef<Item>>(null);
  // The keyboard covers the list instead of resizing the window.
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const paddingBottom = Math.max(insets.paddingBottom, keyboardHeight);

  useEffect(() => {
    if (followsLastItem) listRef.current?.scrollToEnd({ animated: false });
  }, [followsLastItem, items.length, paddingBottom]);

  if (items.length === 0) {
    return (
      <ScrollContent onRefresh={onRefresh}>
        {header}
        {emptyState}
      </ScrollContent>
    );
  }

  function renderSectionLabel(item: Item, previousItem: Item | undefined) {
    const title = getSectionTitle?.(item);
    const isSectionStart = previousItem === undefined || getSectionTitle?.(previousItem) !== title;
    return title && isSectionStart ? <SectionLabel>{title}</SectionLabel> : null;
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <View style={styles.item}>
          {renderSectionLabel(item, items[index - 1])}
          {renderItem(item)}
        </View>
      )}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListFooterComponent={<>{footer}</>}
      contentContainerStyle={{ paddingTop: spacing.lg, ...insets, paddingBottom }}
      // The default would scroll a row that is inserted at the top out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      {...(onRefresh && refreshProps)}
    />
  );
}

export interface ListQueryState extends QueryState {
  hasNextPage?: boolean;
  fetchNextPage?: () => unknown;
}

/** A `List` with the loading, offline and error states, refresh and paging of its query. */
export function QueryList<Item>({
  query,
  items,
  emptyState,
  footer,
  onRefresh,
  ...listProps
}: Omit<ListProps<Item>, 'onEndReached'> & { query: ListQueryState }) {
  const hasData = getVisibleData(query) !== undefined;
  return (
    <List
      {...listProps}
      items={hasData ? items : []}
      emptyState={hasData ? emptyState : <QueryFallback query={query} />}
      footer={query.hasNextPage ? <NextPageFooter query={query} /> : footer}
      onRefresh={() => Promise.all([query.refetch(), onRefresh?.()])}
      onEndReached={() => query.hasNextPage && query.fetchNextPage?.()}
    />
  );
}

export function NextPageFooter({ query }: { query: ListQueryState }) {
  const t = useCommonTranslation();
  if (query.fetchStatus === 'fetching') return <Skeleton rowCount={1} />;
  return (
    <Button
      variant="text"
      label={t('loadMore')}
      isDisabled={query.fetchStatus === 'paused'}
      onPress={() => query.fetchNextPage?.()}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  item: { gap: 10, paddingBottom: 10 },
});
