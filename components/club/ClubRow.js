import { useNavigation } from '@react-navigation/native';

import { formatClubDetails } from '../../utils/clubText';
import { Avatar } from '../Avatar';
import { ListRow } from '../ListRow';

export function ClubRow({ club, avatarSize = 50, accessory }) {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<Avatar isSquare id={club.id} name={club.name} size={avatarSize} />}
      title={club.name}
      subtitle={formatClubDetails(club)}
      accessory={accessory}
      onPress={() => navigation.navigate('Club', { clubId: club.id }, { pop: true })}
    />
  );
}
