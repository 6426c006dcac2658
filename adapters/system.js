import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import { Linking, Platform } from 'react-native';

function createDirectionsUrl({ lat, lng, label }) {
  // Parentheses delimit the label of a geo URI, and encodeURIComponent does not escape them.
  const encodedLabel = encodeURIComponent(label.replace(/[()]/g, ''));
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${lat},${lng}`
    : `geo:${lat},${lng}?q=${lat},${lng}(${encodedLabel})`;
}

export const system = {
  openSettings: () => Linking.openSettings(),
  openDirections: (destination) => Linking.openURL(createDirectionsUrl(destination)),
  openUrl: (url) => Linking.openURL(url),
  copyText: (text) => setStringAsync(text),
  playHaptic: () => impactAsync(ImpactFeedbackStyle.Light),
  createId: () => randomUUID(),
};
