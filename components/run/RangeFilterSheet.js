import { useState } from 'react';
import isEqual from 'react-fast-compare';
import { StyleSheet, View } from 'react-native';

import { formatFilterRange } from '../../utils/runFilters';
import { Button } from '../Button';
import { Chip } from '../Chip';
import { Sheet } from '../Sheet';
import { Stepper } from '../Stepper';

/** `definition` is an entry of `RANGE_FILTERS`. `onApply` receives the range, or null to clear it. */
export function RangeFilterSheet({ definition, initialRange, onApply, onClose }) {
  const { title, limits, step, presets, unit, formatValue } = definition;
  const [range, setRange] = useState(initialRange ?? presets[2]);
  const stepperProps = { step, formatValue: (value) => `${formatValue(value)} ${unit}` };

  function applyRange(nextRange) {
    onApply(nextRange);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label="Common ranges" style={styles.presets}>
        {presets.map((preset) => (
          <Chip
            key={preset.from}
            label={formatFilterRange(definition, preset)}
            isSelected={isEqual(preset, range)}
            onPress={() => setRange(preset)}
          />
        ))}
      </View>
      <View>
        <Stepper
          label="From"
          value={range.from}
          limits={{ min: limits.min, max: range.to }}
          onChange={(from) => setRange({ ...range, from })}
          {...stepperProps}
        />
        <Stepper
          label="To"
          value={range.to}
          limits={{ min: range.from, max: limits.max }}
          onChange={(to) => setRange({ ...range, to })}
          {...stepperProps}
        />
      </View>
      <View style={styles.actions}>
        <Button label="Clear" variant="secondary" onPress={() => applyRange(null)} />
        <Button label="Show runs" onPress={() => applyRange(range)} style={styles.apply} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  actions: { flexDirection: 'row', gap: 8 },
  apply: { flex: 1 },
});
