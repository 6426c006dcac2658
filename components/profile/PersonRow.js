import { useModal } from '../../contexts/ModalContext';
import { getDisplayName, useProfile } from '../../hooks/useProfile';
import { formatTypicalPace } from '../../utils/pace';
import { joinDetails } from '../../utils/text';
import { Avatar } from '../Avatar';
import { ListRow } from '../ListRow';
import { ProfileSheet } from './ProfileSheet';

/**
 * Opens the person's profile sheet unless `onPress` is given. `knownProfile` saves the read.
 * `renderActions(name)` returns the controls beside the row.
 */
export function PersonRow({ userId, knownProfile, note, renderActions, ...rowProps }) {
  const { showModal } = useModal();
  const storedProfile = useProfile(knownProfile ? null : userId);
  const profile = knownProfile ?? storedProfile;
  const name = getDisplayName(profile);

  return (
    <ListRow
      leading={<Avatar id={userId} name={profile?.displayName} photoUrl={profile?.photoUrl} />}
      title={name}
      subtitle={joinDetails(note, profile && (formatTypicalPace(profile) ?? profile.homeCity))}
      actions={renderActions?.(name)}
      onPress={() => showModal(ProfileSheet, { userId })}
      {...rowProps}
    />
  );
}
