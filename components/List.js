import { FlatList } from 'react-native';

import { useScrollContentStyle } from '../hooks/useScrollContentStyle';
import { Placeholder } from './Placeholder';
import { Skeleton } from './Skeleton';

/** A screen's main list, with the paging and the placeholder of `state` (see `useLiveData`). */
export function List({ state = {}, empty, skeletonShape, hasTabBar, ...listProps }) {
  const contentStyle = useScrollContentStyle({ hasTabBar });
  const isPaging = state.hasMore && state.isLive && listProps.data.length > 0;
  return (
    <FlatList
      contentContainerStyle={contentStyle}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      automaticallyAdjustKeyboardInsets
      onEndReached={state.loadMore}
      onEndReachedThreshold={0.7}
      ListEmptyComponent={<Placeholder state={state} skeletonShape={skeletonShape} empty={empty} />}
      ListFooterComponent={isPaging ? <Skeleton shape={skeletonShape} count={1} /> : null}
      {...listProps}
    />
  );
}
