import { useNavigation } from '@react-navigation/native';

import { useOwnRuns } from '../../contexts/OwnRunsContext';
import { useNow } from '../../hooks/useNow';
import { useRunList } from '../../hooks/useRunList';
import { formatRunStart, getRunBadge } from '../../utils/runText';
import { joinDetails } from '../../utils/text';
import { MenuItems } from '../MenuSheet';
import { Placeholder } from '../Placeholder';
import { Sheet } from '../Sheet';

// A series has dates for eight weeks, so one page of either query holds them all.
const PAGE_SIZE = 36;

export function SeriesDatesSheet({ run: currentRun, onClose }) {
  const navigation = useNavigation();
  const now = useNow();
  const { participationsByRunId } = useOwnRuns();
  const scope = { field: 'seriesId', value: currentRun.seriesId };
  const runList = useRunList({ scope, pageSize: PAGE_SIZE, now });

  const items = runList.data
    .filter((run) => run.id !== currentRun.id)
    .map((run) => {
      const badge = getRunBadge({ run, participation: participationsByRunId.get(run.id), now });
      return {
        icon: 'calendar-outline',
        title: formatRunStart(run, now),
        subtitle: joinDetails(`${run.goingCount} going`, badge?.text),
        onPress: () => navigation.navigate('RunDetail', { runId: run.id }, { pop: true }),
      };
    });

  return (
    <Sheet title="Other dates" onClose={onClose}>
      {items.length > 0 ? (
        <MenuItems items={items} onSelect={onClose} />
      ) : (
        <Placeholder
          isCompact
          state={runList}
          empty={{ icon: 'repeat', title: 'No other dates yet' }}
        />
      )}
    </Sheet>
  );
}
