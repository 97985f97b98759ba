import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';

import type { PagedList } from '@/api';
import { Button } from '@/ui/Button';
import { Column } from '@/ui/Layout';
import { useListContentStyle } from '@/ui/Screen';
import { Spinner } from '@/ui/Spinner';
import { Text } from '@/ui/Text';
import { radii, spacing, useTheme } from '@/ui/theme';

import { useStaleDataBanner } from './connectionBanners';
import { QueryFallback } from './QueryView';
import { useManualRefresh } from './useManualRefresh';

type ForwardedProps =
  'renderItem' | 'getItemType' | 'ItemSeparatorComponent' | 'extraData' | 'testID';

interface PagedListViewProps<Item, Row> extends Pick<FlashListProps<Row>, ForwardedProps> {
  list: PagedList<Item>;
  /** Replaces `list.data.items` as the rows, for example to insert section labels. */
  rows?: Row[];
  /** Defaults to the row's `id`. */
  keyExtractor?(row: Row): string;
  skeleton: ReactElement;
  /** Usually an `EmptyState`. */
  empty: ReactElement;
  /** Scrolls with the rows and is shown in every state. Put text inputs in the screen's toolbar. */
  header?: ReactElement | null;
}

function getRowId(row: unknown): string {
  return (row as { id: string }).id;
}

function ListFooter({ list }: { list: PagedList<unknown> }): ReactElement | null {
  const { t } = useTranslation();
  if (list.isLoadingMore) return <Spinner padded />;
  if (!list.loadMoreError) return null;
  return (
    <Column align="center" style={styles.footer}>
      <Text variant="secondary">{t('states.loadMoreFailed')}</Text>
      <Button
        label={t('actions.retry')}
        icon="refresh"
        variant="secondary"
        size="small"
        onPress={list.loadMore}
      />
    </Column>
  );
}

function ListContent<Item, Row = Item>({
  list,
  rows = list.data?.items as Row[] | undefined,
  keyExtractor = getRowId,
  skeleton,
  empty,
  header,
  ...listProps
}: PagedListViewProps<Item, Row>): ReactElement {
  const { colors } = useTheme();
  const contentStyle = useListContentStyle();
  const staleDataBanner = useStaleDataBanner(list);
  const { isRefreshing, onRefresh } = useManualRefresh(list);
  const listRef = useRef<FlashListRef<Row>>(null);
  const [isScrolled, setIsScrolled] = useState(false);
  useScrollToTop(listRef);

  const scrollProps = {
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'on-drag',
    refreshControl: (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={onRefresh}
        tintColor={colors.accent}
        colors={[colors.accent]}
        progressBackgroundColor={colors.control}
      />
    ),
  } as const;
  const listHeader = (
    <>
      {staleDataBanner && <View style={styles.banner}>{staleDataBanner}</View>}
      {header}
    </>
  );

  if (!list.data || !rows?.length) {
    return (
      <ScrollView {...scrollProps} contentContainerStyle={[contentStyle, styles.fill]}>
        {listHeader}
        {list.data ? empty : <QueryFallback query={list} skeleton={skeleton} />}
      </ScrollView>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={rows}
      keyExtractor={keyExtractor}
      contentContainerStyle={contentStyle}
      ListHeaderComponent={listHeader}
      ListFooterComponent={<ListFooter list={list} />}
      onEndReached={list.loadMore}
      onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
      // A refetch must not move what is being read, but at the top a new row must come into view.
      maintainVisibleContentPosition={{ disabled: !isScrolled }}
      {...scrollProps}
      {...listProps}
    />
  );
}

/**
 * Renders every state of `list`, with pull to refresh and paging. It fills an unpadded screen.
 * The results of earlier parameters are dimmed under a spinner.
 */
export function PagedListView<Item, Row = Item>(
  props: PagedListViewProps<Item, Row>,
): ReactElement {
  const { colors } = useTheme();
  const { isPrevious } = props.list;
  return (
    <View style={styles.frame}>
      <View
        aria-busy={isPrevious}
        testID={isPrevious ? 'previous-results' : undefined}
        style={[styles.frame, isPrevious && styles.dimmed]}
      >
        <ListContent {...props} />
      </View>
      {isPrevious && (
        <View style={[styles.spinner, { backgroundColor: colors.control }]}>
          <Spinner />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  dimmed: { opacity: 0.35 },
  spinner: {
    position: 'absolute',
    top: spacing.gutter,
    alignSelf: 'center',
    padding: spacing.lg,
    borderRadius: radii.pill,
    pointerEvents: 'none',
  },
  fill: { flexGrow: 1 },
  banner: { paddingBottom: spacing.lg },
  footer: { paddingVertical: spacing.gutter },
});
