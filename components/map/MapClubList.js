import { useClubList } from '../../hooks/useClubList';
import { ClubListItem } from '../club/ClubListItem';
import { Placeholder } from '../Placeholder';
import { MAP_SHEET_INDEXES, MapSheet } from './MapSheet';

export function MapClubList({ city, ...sheetProps }) {
  const clubList = useClubList(city);
  return (
    <MapSheet
      initialIndex={MAP_SHEET_INDEXES.expanded}
      data={clubList.data}
      renderItem={({ item }) => <ClubListItem row={item} />}
      initialNumToRender={12}
      onEndReached={clubList.loadMore}
      ListEmptyComponent={<Placeholder state={clubList} empty={clubList.empty} />}
      {...sheetProps}
    />
  );
}
