import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN } from '../constants/layout';
import { Backdrop } from './Backdrop';
import { Overlay } from './Overlay';
import { SheetBackground, SheetHandle } from './SheetSurface';
import { Text } from './Text';

/** A modal bottom sheet. `label` names it for screen readers when it has no `title`. */
export function Sheet({ isVisible = true, title, label = title, onClose, children }) {
  const insets = useSafeAreaInsets();
  if (!isVisible) return null;
  return (
    <Overlay label={label} onClose={onClose}>
      <Backdrop onPress={onClose} />
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        enableContentPanningGesture={false}
        topInset={insets.top + SCREEN_MARGIN}
        handleComponent={SheetHandle}
        backgroundComponent={SheetBackground}
        onClose={onClose}
      >
        <BottomSheetScrollView>
          <View style={[styles.content, { paddingBottom: insets.bottom + SCREEN_MARGIN }]}>
            {title && (
              <Text role="heading" variant="section" numberOfLines={2}>
                {title}
              </Text>
            )}
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingTop: 4, paddingHorizontal: SCREEN_MARGIN },
});
