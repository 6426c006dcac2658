import * as Linking from 'expo-linking';

/** Returns the deep link adapter. `baseUrl` ends with a slash. */
export function createLinks(baseUrl) {
  let hasDeliveredLaunchUrl = false;
  return {
    createUrl: (path) => `${baseUrl}${path}`,

    /** Calls `onUrl(url)` for each opened link, and once for the link that launched the app. */
    subscribe(onUrl) {
      let isSubscribed = true;
      const subscription = Linking.addEventListener('url', ({ url }) => onUrl(url));
      Linking.getInitialURL().then((launchUrl) => {
        if (!launchUrl || !isSubscribed || hasDeliveredLaunchUrl) return;
        hasDeliveredLaunchUrl = true;
        onUrl(launchUrl);
      });
      return () => {
        isSubscribed = false;
        subscription.remove();
      };
    },
  };
}
