const PROBE_INTERVAL_MS = 500;

/**
 * Connected means that the emulators answer. `navigator.onLine` is false on a machine without a
 * network, although the emulators on its loopback interface work.
 */
export function createConnectivity({ host, authPort }) {
  const probeEmulator = () =>
    fetch(`http://${host}:${authPort}/`, { cache: 'no-store' }).then(
      () => true,
      () => false,
    );

  return {
    subscribe(onChange) {
      let wasConnected = true;
      const timer = setInterval(async () => {
        const isConnected = await probeEmulator();
        if (isConnected !== wasConnected) onChange(isConnected);
        wasConnected = isConnected;
      }, PROBE_INTERVAL_MS);
      onChange(wasConnected);
      return () => clearInterval(timer);
    },
  };
}
