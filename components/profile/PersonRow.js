import { useModal } from '../../contexts/ModalContext';
import { getDisplayName, useProfile } from '../../hooks/useProfile';
import { formatTypicalPace } from '../../utils/pace';
import { joinDetails } from '../../utils/text';
import { Avatar } from '../Avatar';
import { ListRow } from '../ListRow';
import { Touchable } from '../Touchable';
import { ProfileSheet } from './ProfileSheet';

/**
 * Opens the person's profile sheet, with `profileItems` added to it. With `onPress`, only the avatar
 * does. `knownProfile` saves the read. `renderActions(name)` returns the controls beside the row.
 */
export function PersonRow({
  userId,
  knownProfile,
  note,
  profileItems,
  renderActions,
  onPress,
  ...rowProps
}) {
  const { showModal } = useModal();
  const storedProfile = useProfile(knownProfile ? null : userId);
  const profile = knownProfile ?? storedProfile;
  const name = getDisplayName(profile);

  const openProfile = () => showModal(ProfileSheet, { userId, extraItems: profileItems });
  const avatar = <Avatar id={userId} name={profile?.displayName} photoUrl={profile?.photoUrl} />;
  const avatarButton = (
    <Touchable aria-label={`Profile of ${name}`} onPress={openProfile}>
      {avatar}
    </Touchable>
  );

  return (
    <ListRow
      {...(onPress ? { leadingAction: avatarButton } : { leading: avatar })}
      title={name}
      subtitle={joinDetails(note, profile && (formatTypicalPace(profile) ?? profile.homeCity))}
      actions={renderActions?.(name)}
      onPress={onPress ?? openProfile}
      {...rowProps}
    />
  );
}
