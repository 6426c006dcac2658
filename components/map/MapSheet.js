import BottomSheet, { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN } from '../../constants/layout';
import { useScrollContentStyle } from '../../hooks/useScrollContentStyle';
import { SheetBackground, SheetHandle } from '../SheetSurface';

export const MAP_SHEET_INDEXES = { collapsed: 0, preview: 1, expanded: 2 };

/** The list over the map. `heights` holds the visible height when `collapsed` and at `preview`. */
export function MapSheet({
  ref,
  initialIndex = MAP_SHEET_INDEXES.preview,
  heights,
  topInset,
  header,
  ...listProps
}) {
  const contentStyle = useScrollContentStyle({ hasTabBar: true });
  return (
    <BottomSheet
      ref={ref}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      index={initialIndex}
      snapPoints={[heights.collapsed, heights.preview, '100%']}
      topInset={topInset}
      enableDynamicSizing={false}
      handleComponent={SheetHandle}
      backgroundComponent={SheetBackground}
    >
      {header && <View style={styles.header}>{header}</View>}
      <BottomSheetFlatList
        keyExtractor={(item) => item.id}
        contentContainerStyle={contentStyle}
        initialNumToRender={4}
        {...listProps}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
    marginTop: -6,
    paddingHorizontal: SCREEN_MARGIN,
  },
});
