import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { MAX_COMPACT_FONT_SCALE } from '../../constants/layout';
import { formatCount } from '../../utils/text';
import { Button } from '../Button';
import { Placeholder } from '../Placeholder';
import { RunCard } from '../run/RunCard';
import { Text } from '../Text';
import { MapSheet } from './MapSheet';

/** The runs in view, or the preview of the selected pin when `hasSelection`. */
export function MapRunList({ runs, runList, hasSelection, onClearSelection, now, ...sheetProps }) {
  const navigation = useNavigation();
  const isCounted = runs.length > 0 || runList.isLive;
  const countText = `${formatCount(runs.length, 'run')} ${hasSelection ? 'here' : 'in this area'}`;

  const header = (
    <>
      <Text
        role="heading"
        variant="section"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        numberOfLines={1}
        style={styles.title}
      >
        {isCounted ? countText : 'Runs in this area'}
      </Text>
      {hasSelection ? (
        <Button isCompact variant="link" label="Show all" onPress={onClearSelection} />
      ) : (
        <Text variant="secondary" color="textMuted" maxFontSizeMultiplier={1}>
          Soonest first
        </Text>
      )}
    </>
  );
  const empty = {
    icon: 'add',
    title: 'Nothing planned here yet',
    action: { label: 'Post a run', onPress: () => navigation.navigate('PostRun') },
  };
  const canLoadMore = runList.hasMore && runList.isLive && !hasSelection;

  return (
    <MapSheet
      header={header}
      data={runs}
      renderItem={({ item }) => <RunCard run={item} now={now} />}
      ListEmptyComponent={
        !canLoadMore && <Placeholder isCompact state={runList} skeletonShape="card" empty={empty} />
      }
      ListFooterComponent={
        canLoadMore && (
          <Button variant="secondary" label="Show later runs" onPress={runList.loadMore} />
        )
      }
      {...sheetProps}
    />
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
