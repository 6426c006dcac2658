import { useNavigation } from '@react-navigation/native';
import { ScrollView } from 'react-native';

import { useScrollContentStyle } from '../hooks/useScrollContentStyle';
import { Placeholder } from './Placeholder';
import { Screen } from './Screen';
import { StackHeader } from './StackHeader';

/** A pushed screen whose subject is loading, failed to load, or is `unavailable` to the user. */
export function PlaceholderScreen({ state, skeletonShape, unavailable }) {
  const navigation = useNavigation();
  const contentStyle = useScrollContentStyle();
  const action = { label: 'Go back', variant: 'secondary', onPress: navigation.goBack };
  return (
    <Screen header={<StackHeader />} isAwaitingServer={state.isLoading}>
      <ScrollView contentContainerStyle={contentStyle}>
        <Placeholder
          state={state}
          skeletonShape={skeletonShape}
          empty={{ icon: 'lock-closed', action, ...unavailable }}
        />
      </ScrollView>
    </Screen>
  );
}
