import { useMemo } from 'react';

import { ViewerContext } from '../../contexts/ViewerContext';
import { useLiveData } from '../../hooks/useLiveData';
import { getBlocksSource, getFriendListSource } from '../../services/friends';
import { getKnownCity } from '../../utils/profileForm';

export function ViewerProvider({ profile, children }) {
  const { data: friendList, isLoading: isFriendListLoading } = useLiveData(
    getFriendListSource(profile.id),
  );
  const { data: blocks, isLoading: isBlockListLoading } = useLiveData(getBlocksSource(profile.id));
  const isLoading = isFriendListLoading || isBlockListLoading;

  const viewer = useMemo(
    () => ({
      userId: profile.id,
      profile,
      homeCity: getKnownCity(profile.homeCityId),
      friendIds: friendList?.friendIds ?? [],
      blockedUserIds: blocks?.map(({ id }) => id) ?? [],
      isLoading,
    }),
    [profile, friendList, blocks, isLoading],
  );

  return <ViewerContext value={viewer}>{children}</ViewerContext>;
}
