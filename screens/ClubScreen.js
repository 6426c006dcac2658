import { Skyline } from '../components/art/Skyline';
import { Avatar } from '../components/Avatar';
import { ClubActions } from '../components/club/ClubActions';
import { ClubRuns } from '../components/club/ClubRuns';
import { CoverLayout } from '../components/CoverLayout';
import { MenuSheet } from '../components/MenuSheet';
import { PlaceholderScreen } from '../components/PlaceholderScreen';
import { Text } from '../components/Text';
import { useAdapters } from '../contexts/AdaptersContext';
import { useModal } from '../contexts/ModalContext';
import { createStylesHook } from '../contexts/ThemeContext';
import { useClubMenuItems } from '../hooks/useClubMenuItems';
import { isClubAdmin, useClubMembership } from '../hooks/useClubs';
import { useLiveData } from '../hooks/useLiveData';
import { getClubSource } from '../services/clubs';
import { formatClubDetails, UNAVAILABLE_CLUB } from '../utils/clubText';

function ClubPage({ club, isLive }) {
  const styles = useStyles();
  const { links, shareSheet } = useAdapters();
  const { showModal } = useModal();
  const membership = useClubMembership(club.id);
  const isAdmin = isClubAdmin(membership);
  const menuItems = useClubMenuItems(club, isAdmin);
  const details = formatClubDetails(club);

  const shareClub = () =>
    shareSheet.shareText([club.name, details, links.createUrl(`clubs/${club.id}`)].join('\n'));
  const openMenu = () => showModal(MenuSheet, { title: club.name, items: menuItems });

  return (
    <CoverLayout
      title={club.name}
      renderCover={(height) => (
        <Skyline skyName="day" seed={club.id} cityId={club.cityId} height={height} />
      )}
      headerButtons={[
        { icon: 'share-outline', label: 'Share', onPress: shareClub },
        { icon: 'ellipsis-horizontal', label: 'More', onPress: openMenu },
      ]}
      isAwaitingServer={!isLive}
    >
      <Avatar isSquare id={club.id} name={club.name} size={64} style={styles.avatar} />
      <Text role="heading" variant="title">
        {club.name}
      </Text>
      <Text color="textMuted" style={styles.details}>
        {details}
      </Text>
      {Boolean(club.description) && <Text color="textBody">{club.description}</Text>}
      <ClubActions club={club} membership={membership} />
      <ClubRuns clubId={club.id} isAdmin={isAdmin} />
    </CoverLayout>
  );
}

export function ClubScreen({ route }) {
  const clubState = useLiveData(getClubSource(route.params.clubId));
  if (!clubState.data)
    return (
      <PlaceholderScreen state={clubState} skeletonShape="detail" unavailable={UNAVAILABLE_CLUB} />
    );
  return <ClubPage club={clubState.data} isLive={clubState.isLive} />;
}

const useStyles = createStylesHook((colors) => ({
  avatar: { marginTop: -48, borderWidth: 3, borderColor: colors.background },
  details: { marginTop: -8 },
}));
