import type {ReactElement, ReactNode} from 'react';
import {
  FlatList,
  type ListRenderItemInfo,
  StyleSheet,
  View,
} from 'react-native';
import type {PagedQuery} from '../../hooks/usePagedQuery';
import {spacing} from '../../theme';
import {Button} from '../ui/Button';
import {CardRow} from '../ui/CardRow';
import {QueryPlaceholder} from './QueryPlaceholder';
import {StaleBanner} from './StaleBanner';
import {useScrollProps} from './useScrollProps';

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  renderItem(item: Item): ReactNode;
  /** `rows` joins the items in one card. With `cards`, each item draws its own. */
  layout?: 'rows' | 'cards';
  /** Scrolls with the list, and is shown in every state. */
  header?: ReactNode;
  emptyState: ReactElement;
}

/** The virtualised body of a `Screen` for a paged query, with all of its states. */
export function PagedList<Item extends {id: string}>({
  query,
  renderItem,
  layout = 'rows',
  header,
  emptyState,
}: PagedListProps<Item>) {
  const {items, hasMore, isLoadingMore, loadMore} = query;
  const scrollProps = useScrollProps(query.refresh);

  function renderCell({item, index}: ListRenderItemInfo<Item>) {
    if (layout === 'cards') {
      return <View style={index > 0 && styles.spaced}>{renderItem(item)}</View>;
    }
    return (
      <CardRow index={index} rowCount={items.length}>
        {renderItem(item)}
      </CardRow>
    );
  }

  return (
    <>
      <StaleBanner query={query} />
      <FlatList
        {...scrollProps}
        keyboardDismissMode="on-drag"
        data={items}
        keyExtractor={item => item.id}
        renderItem={renderCell}
        // After a failure, only the button asks for more.
        onEndReached={query.error ? undefined : loadMore}
        onEndReachedThreshold={0.5}
        ListHeaderComponent={
          header ? <View style={styles.header}>{header}</View> : undefined
        }
        ListEmptyComponent={
          query.data === undefined ? (
            <QueryPlaceholder query={query} />
          ) : (
            emptyState
          )
        }
        ListFooterComponent={
          hasMore ? (
            <Button
              label="Show more"
              variant="text"
              isLoading={isLoadingMore}
              onPress={loadMore}
              style={styles.spaced}
            />
          ) : undefined
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: {gap: spacing.md, marginBottom: spacing.md},
  spaced: {marginTop: spacing.md},
});
