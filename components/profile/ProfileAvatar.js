import { useProfile } from '../../hooks/useProfile';
import { Avatar } from '../Avatar';

export function ProfileAvatar({ userId, ...avatarProps }) {
  const profile = useProfile(userId);
  return (
    <Avatar id={userId} name={profile?.displayName} photoUrl={profile?.photoUrl} {...avatarProps} />
  );
}
