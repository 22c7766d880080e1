import { FlashList } from '@shopify/flash-list';
import ErrorMessage from '../../components/ErrorMessage';
import Loading from '../../components/Loading';
import { itemsOf } from '../../services/pagedQuery';
import Inset from './Inset';

/** A `pagedQuery`'s items, each drawn by `Item`, with the next page fetched as the end comes near. */
export default function PagedList({ query, Item, header, empty }) {
  const { data, currentData, error, hasNextPage, fetchNextPage, refetch } = query;
  // The last search's results stay up while the next loads, but not in place of its failure.
  const items = itemsOf(error ? currentData : data);
  return (
    <FlashList
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <Item item={item} />}
      onEndReached={() => hasNextPage && fetchNextPage()}
      ListHeaderComponent={header}
      ListEmptyComponent={items ? empty : <Loading error={error} onRetry={refetch} />}
      ListFooterComponent={
        items && (
          <Inset>
            <ErrorMessage error={error} />
          </Inset>
        )
      }
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}
