import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useNow } from '../../hooks/useNow';
import { useRunList } from '../../hooks/useRunList';
import { Button } from '../Button';
import { Placeholder } from '../Placeholder';
import { RunCard } from '../run/RunCard';
import { SectionTitle } from '../SectionTitle';

export function ClubRuns({ clubId, isAdmin }) {
  const navigation = useNavigation();
  const now = useNow();
  const runList = useRunList({ scope: { field: 'clubId', value: clubId }, now });
  const postAction = {
    label: 'Post a club run',
    onPress: () => navigation.navigate('PostRun', { clubId }),
  };

  return (
    <View>
      <View style={styles.header}>
        <SectionTitle>Upcoming runs</SectionTitle>
        {isAdmin && runList.data.length > 0 && (
          <Button isCompact variant="link" icon="add" {...postAction} label="Post" />
        )}
      </View>
      {runList.data.map((run) => (
        <RunCard key={run.id} run={run} now={now} />
      ))}
      {runList.data.length === 0 && (
        <Placeholder
          isCompact
          state={runList}
          skeletonShape="card"
          empty={{ icon: 'calendar', title: 'No runs planned yet', action: isAdmin && postAction }}
        />
      )}
      {runList.hasMore && (
        <Button
          needsConnection
          variant="secondary"
          label="Show later runs"
          onPress={runList.loadMore}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
});
