import { FlatList } from 'react-native';

import { useScrollContentStyle } from '../hooks/useScrollContentStyle';
import { Button } from './Button';
import { Placeholder } from './Placeholder';
import { Skeleton } from './Skeleton';

/** A screen's main list, with the paging and the placeholder of `state` (see `useLiveData`). */
export function List({ state = {}, empty, skeletonShape, hasTabBar, ...listProps }) {
  const contentStyle = useScrollContentStyle({ hasTabBar });
  const hasRows = listProps.data.length > 0;
  const isPaging = state.hasMore && state.isLive && hasRows;
  return (
    <>
      {state.error && hasRows && (
        <Button
          isCompact
          variant="link"
          icon="refresh"
          label="Couldn’t update. Retry"
          onPress={state.retry}
        />
      )}
      <FlatList
        contentContainerStyle={contentStyle}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        automaticallyAdjustKeyboardInsets
        onEndReached={state.loadMore}
        onEndReachedThreshold={0.7}
        ListEmptyComponent={
          <Placeholder state={state} skeletonShape={skeletonShape} empty={empty} />
        }
        ListFooterComponent={isPaging ? <Skeleton shape={skeletonShape} count={1} /> : null}
        {...listProps}
      />
    </>
  );
}
