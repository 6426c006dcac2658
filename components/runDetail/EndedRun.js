import { useNavigation } from '@react-navigation/native';
import { ScrollView } from 'react-native';

import { useScrollContentStyle } from '../../hooks/useScrollContentStyle';
import { formatRunStart } from '../../utils/runText';
import { joinDetails } from '../../utils/text';
import { BottomBar } from '../BottomBar';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Screen } from '../Screen';
import { StackHeader } from '../StackHeader';

/** The screen of a cancelled or finished run. Its chat stays open to those who were going. */
export function EndedRun({ runView: { run, isGoing, isHost }, now }) {
  const navigation = useNavigation();
  const contentStyle = useScrollContentStyle();
  const isCancelled = run.status === 'cancelled';
  const findRuns = () => navigation.popTo('Home', { screen: 'Tabs', params: { screen: 'Feed' } });

  return (
    <Screen header={<StackHeader />}>
      <ScrollView contentContainerStyle={contentStyle}>
        <EmptyState
          icon={isCancelled ? 'close' : 'flag'}
          title={isCancelled ? 'This run was cancelled' : 'This run has finished'}
          message={joinDetails(run.title, formatRunStart(run, now))}
        />
      </ScrollView>
      <BottomBar>
        {isHost ? (
          <Button
            label="Post again"
            onPress={() => navigation.navigate('PostRun', { templateRunId: run.id })}
          />
        ) : (
          <Button label="Find another run" onPress={findRuns} />
        )}
        {isGoing && (
          <Button
            variant="secondary"
            icon="chatbubble-outline"
            label="Chat"
            onPress={() => navigation.navigate('Chat', { conversationId: run.id }, { pop: true })}
          />
        )}
      </BottomBar>
    </Screen>
  );
}
