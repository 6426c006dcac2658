import { Button } from '../components/Button';
import { Header } from '../components/Header';
import { Placeholder } from '../components/Placeholder';
import { StandaloneScreen } from '../components/StandaloneScreen';
import { useSignOut } from '../hooks/useSignOut';

/** Shown between sign-in and the first answer about the user's profile. */
export function ProfileLoadingScreen({ state }) {
  const signOutButton = (
    <Button isCompact variant="plain" label="Sign out" onPress={useSignOut()} />
  );
  return (
    <StandaloneScreen
      header={<Header isLarge title="Kiezrun" trailing={signOutButton} />}
      isAwaitingServer
    >
      <Placeholder state={{ ...state, isLoading: true }} skeletonShape="card" />
    </StandaloneScreen>
  );
}
