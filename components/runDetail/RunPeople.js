import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { useModal } from '../../contexts/ModalContext';
import { createStylesHook } from '../../contexts/ThemeContext';
import { useViewer } from '../../contexts/ViewerContext';
import { useLiveData, useLiveDocuments } from '../../hooks/useLiveData';
import { getDisplayName, useProfile } from '../../hooks/useProfile';
import { getClubSource } from '../../services/clubs';
import { getAttendeePreviewSource } from '../../services/participations';
import { getProfileSource } from '../../services/profiles';
import { formatMemberSince } from '../../utils/dates';
import { formatNameList, joinDetails } from '../../utils/text';
import { Avatar } from '../Avatar';
import { ClubRow } from '../club/ClubRow';
import { ListRow } from '../ListRow';
import { ProfileAvatar } from '../profile/ProfileAvatar';
import { ProfileSheet } from '../profile/ProfileSheet';

function HostRow({ hostId, isHost }) {
  const { showModal } = useModal();
  const host = useProfile(hostId);
  return (
    <ListRow
      leading={<ProfileAvatar userId={hostId} size={40} />}
      title={isHost ? 'You’re hosting' : `${getDisplayName(host)} is hosting`}
      subtitle={host && formatMemberSince(host.createdAt)}
      onPress={() => showModal(ProfileSheet, { userId: hostId })}
    />
  );
}

function AttendeePreview({ run }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { blockedUserIds } = useViewer();
  const { data: participations = [] } = useLiveData(getAttendeePreviewSource(run.id));
  const { data: profiles } = useLiveDocuments(
    participations
      .filter(({ userId }) => !blockedUserIds.includes(userId))
      .map(({ userId }) => getProfileSource(userId)),
  );
  const names = profiles.map(({ displayName }) => displayName);

  return (
    <ListRow
      title="Who is going"
      subtitle={joinDetails(
        formatNameList(names, run.goingCount),
        run.waitlistCount > 0 && `${run.waitlistCount} on the waitlist`,
      )}
      accessory={
        <View style={styles.stack}>
          {profiles.map(({ id, displayName, photoUrl }) => (
            <Avatar
              key={id}
              id={id}
              name={displayName}
              photoUrl={photoUrl}
              size={36}
              style={styles.avatar}
            />
          ))}
        </View>
      }
      onPress={() => navigation.navigate('Attendees', { runId: run.id })}
    />
  );
}

export function RunPeople({ runView: { run, isHost } }) {
  const { data: club } = useLiveData(run.clubId && getClubSource(run.clubId));
  return (
    <View>
      <AttendeePreview run={run} />
      <HostRow hostId={run.hostId} isHost={isHost} />
      {club && <ClubRow club={club} avatarSize={40} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  stack: { flexDirection: 'row', paddingLeft: 6 },
  avatar: { marginLeft: -6, borderWidth: 2, borderColor: colors.background },
}));
