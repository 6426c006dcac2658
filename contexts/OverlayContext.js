import { PortalProvider } from '@gorhom/portal';
import { createContext, use, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const OverlayContext = createContext(null);

/** Hosts sheets and dialogs, and hides the content beneath them from screen readers. */
export function OverlayProvider({ children }) {
  const [overlayCount, setOverlayCount] = useState(0);
  return (
    <OverlayContext value={setOverlayCount}>
      <PortalProvider>
        <View collapsable={false} style={styles.content} aria-hidden={overlayCount > 0}>
          {children}
        </View>
      </PortalProvider>
    </OverlayContext>
  );
}

export function useOverlayRegistration() {
  const setOverlayCount = use(OverlayContext);
  useEffect(() => {
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, [setOverlayCount]);
}

const styles = StyleSheet.create({ content: { flex: 1 } });
