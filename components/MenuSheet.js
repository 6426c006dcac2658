import { View } from 'react-native';

import { useIsOffline } from '../contexts/ConnectivityContext';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

/** `items` are `{ icon, title, isDestructive, needsConnection, onPress }`; falsy ones are skipped. */
export function MenuSheet({ title, items, onClose }) {
  return (
    <Sheet title={title} onClose={onClose}>
      <MenuItems items={items} onSelect={onClose} />
    </Sheet>
  );
}

export function MenuItems({ items, onSelect }) {
  const isOffline = useIsOffline();
  return (
    <View>
      {items.filter(Boolean).map(({ needsConnection, onPress, ...rowProps }) => {
        const isDisabled = Boolean(needsConnection) && isOffline;
        return (
          <ListRow
            key={rowProps.title}
            {...rowProps}
            subtitle={isDisabled ? 'Needs a connection' : rowProps.subtitle}
            disabled={isDisabled}
            accessory={null}
            onPress={() => {
              onSelect?.();
              return onPress();
            }}
          />
        );
      })}
    </View>
  );
}
