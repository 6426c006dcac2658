import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { ModalProvider } from '../components/providers/ModalProvider';
import { useModal } from '../contexts/ModalContext';
import { useTheme } from '../contexts/ThemeContext';
import { useNotificationSync } from '../hooks/useNotificationSync';
import { MainStack } from './MainStack';

function getNavigationTheme({ colors, isDark }) {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const { background, surfaceCard: card } = colors;
  return { ...baseTheme, colors: { ...baseTheme.colors, background, card } };
}

/** Opens the pending link's route and presents notifications. Renders nothing. */
function NavigationEffects({ navigationRef, pendingRoute, onRouteOpened }) {
  const { closeModal } = useModal();

  useNotificationSync(() => {
    const { name, params } = navigationRef.getCurrentRoute();
    return name === 'Chat' ? `chats/${params.conversationId}` : null;
  });

  useEffect(() => {
    if (!pendingRoute) return;
    closeModal();
    navigationRef.navigate(pendingRoute.name, pendingRoute.params, { pop: true });
    onRouteOpened();
  }, [closeModal, navigationRef, pendingRoute, onRouteOpened]);

  return null;
}

/** The app of a user with a profile. */
export function MainNavigator(linkProps) {
  const theme = useTheme();
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={getNavigationTheme(theme)}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <ModalProvider>
        <MainStack />
        {isReady && <NavigationEffects navigationRef={navigationRef} {...linkProps} />}
      </ModalProvider>
    </NavigationContainer>
  );
}
