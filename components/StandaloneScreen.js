import { ScrollView } from 'react-native';

import { useScrollContentStyle } from '../hooks/useScrollContentStyle';
import { Screen } from './Screen';

/** A scrolling screen outside the navigator. */
export function StandaloneScreen({ children, ...screenProps }) {
  const contentStyle = useScrollContentStyle();
  return (
    <Screen {...screenProps}>
      <ScrollView contentContainerStyle={contentStyle}>{children}</ScrollView>
    </Screen>
  );
}
