import { hideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';

import { ModalProvider } from '../components/providers/ModalProvider';
import { OwnRunsProvider } from '../components/providers/OwnRunsProvider';
import { ViewerProvider } from '../components/providers/ViewerProvider';
import { SessionProvider } from '../contexts/SessionContext';
import { useIncomingLinks } from '../hooks/useIncomingLinks';
import { useLiveData } from '../hooks/useLiveData';
import { useUser } from '../hooks/useUser';
import { AccountDeletionScreen } from '../screens/AccountDeletionScreen';
import { ProfileLoadingScreen } from '../screens/ProfileLoadingScreen';
import { ProfileSetupScreen } from '../screens/ProfileSetupScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { getDeletionMarkerSource, getOwnProfileSource } from '../services/profiles';
import { MainNavigator } from './MainNavigator';

function SignedInNavigator({ user, ...linkProps }) {
  const profile = useLiveData(getOwnProfileSource(user.userId));
  const deletionMarker = useLiveData(getDeletionMarkerSource(user.userId));

  if (deletionMarker.data) return <AccountDeletionScreen />;
  if (profile.data) {
    return (
      <ViewerProvider profile={profile.data}>
        <OwnRunsProvider>
          <MainNavigator {...linkProps} />
        </OwnRunsProvider>
      </ViewerProvider>
    );
  }
  return (
    <ModalProvider>
      {profile.data === null ? (
        <ProfileSetupScreen suggestedName={user.displayName} />
      ) : (
        <ProfileLoadingScreen state={profile} />
      )}
    </ModalProvider>
  );
}

export function RootNavigator() {
  const user = useUser();
  const { signInLink, ...linkProps } = useIncomingLinks(Boolean(user));
  const isUserKnown = user !== undefined;

  useEffect(() => {
    if (isUserKnown) hideAsync();
  }, [isUserKnown]);

  if (!isUserKnown) return null;
  if (!user) return <SignInScreen signInLink={signInLink} />;
  return (
    <SessionProvider key={user.userId} userId={user.userId}>
      <SignedInNavigator user={user} {...linkProps} />
    </SessionProvider>
  );
}
