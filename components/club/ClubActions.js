import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useSession } from '../../contexts/SessionContext';
import { useConfirmLeaveClub } from '../../hooks/useClubMenuItems';
import { isClubAdmin, useClubRequests } from '../../hooks/useClubs';
import { Button } from '../Button';

export function ClubActions({ club, membership }) {
  const navigation = useNavigation();
  const { callFunction } = useSession();
  const confirmLeave = useConfirmLeaveClub(club);
  const clubId = club.id;
  const requestCount = useClubRequests().filter((request) => request.clubId === clubId).length;
  const openMembers = (state) => navigation.navigate('ClubMembers', { clubId, state });

  const membersButton = {
    label: 'Members',
    variant: 'secondary',
    onPress: () => openMembers('active'),
  };
  const buttonsByStatus = {
    none: [
      {
        label: 'Request to join',
        needsConnection: true,
        onPress: () => callFunction('requestClubMembership', { clubId }),
      },
    ],
    requested: [
      { label: 'Pending', icon: 'time-outline', variant: 'pending', isDisabled: true },
      {
        label: 'Withdraw',
        variant: 'plain',
        needsConnection: true,
        onPress: () => callFunction('leaveClub', { clubId }),
      },
    ],
    active: [membersButton, { label: 'Leave', variant: 'secondary', onPress: confirmLeave }],
    admin: [
      {
        label: requestCount > 0 ? `Requests · ${requestCount}` : 'Requests',
        variant: requestCount > 0 ? 'primary' : 'secondary',
        onPress: () => openMembers('requested'),
      },
      membersButton,
      {
        label: 'Edit',
        variant: 'secondary',
        onPress: () => navigation.navigate('ClubForm', { clubId }),
      },
    ],
  };
  const status = isClubAdmin(membership) ? 'admin' : (membership?.state ?? 'none');

  return (
    <View style={styles.buttons}>
      {buttonsByStatus[status].map((button) => (
        <Button key={button.label} {...button} style={styles.button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 4 },
  button: { flexGrow: 1, paddingHorizontal: 10 },
});
