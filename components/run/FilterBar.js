import { ScrollView, StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN } from '../../constants/layout';
import { useModal } from '../../contexts/ModalContext';
import { formatFilterRange, RANGE_FILTERS } from '../../utils/runFilters';
import { Chip } from '../Chip';
import { RangeFilterSheet } from './RangeFilterSheet';

const PERIOD_LABELS = { all: 'All', today: 'Today', week: 'This week' };

export function FilterBar({ filters, onChange }) {
  const { showModal } = useModal();

  function openRangeFilter(filterName) {
    showModal(RangeFilterSheet, {
      definition: RANGE_FILTERS[filterName],
      initialRange: filters[filterName],
      onApply: (range) => onChange({ ...filters, [filterName]: range }),
    });
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      <View role="radiogroup" aria-label="Date" style={styles.periods}>
        {Object.entries(PERIOD_LABELS).map(([period, label]) => (
          <Chip
            key={period}
            label={label}
            isSelected={filters.period === period}
            onPress={() => onChange({ ...filters, period })}
          />
        ))}
      </View>
      {Object.entries(RANGE_FILTERS).map(([filterName, definition]) => {
        const rangeText = filters[filterName] && formatFilterRange(definition, filters[filterName]);
        return (
          <Chip
            key={filterName}
            hasMenu
            label={rangeText ?? definition.title}
            accessibilityLabel={`${definition.title} filter: ${rangeText ?? 'any'}`}
            isSelected={Boolean(rangeText)}
            onPress={() => openRangeFilter(filterName)}
          />
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, marginHorizontal: -SCREEN_MARGIN },
  content: { gap: 6, paddingHorizontal: SCREEN_MARGIN },
  periods: { flexDirection: 'row', gap: 6 },
});
