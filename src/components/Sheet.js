import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { Keyboard, Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { useContentPadding } from './useContentPadding';
import { useSheetProps } from './useSheetProps';
import { useLocale } from '../context/useLocale';
import { colors } from '../styles/colors';
import { spacing } from '../styles/spacing';

/**
 * A modal bottom sheet as tall as its content. A drag, the backdrop, the close button and Android's
 * back button all call `onClose`. The native Modal keeps a screen reader inside it. iOS presents
 * one Modal at a time, so a second step changes this sheet's content and opens no other sheet.
 *
 * @param {{ isOpen: boolean, title: string, onClose: () => void, children: import('react').ReactNode }} props
 */
export function Sheet({ isOpen, title, onClose, children }) {
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  const contentPadding = useContentPadding();
  const sheetProps = useSheetProps();

  return (
    <Modal
      visible={isOpen}
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onShow={Keyboard.dismiss}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.root} onAccessibilityEscape={onClose}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <BottomSheet
          {...sheetProps}
          enablePanDownToClose
          topInset={insets.top + spacing.large}
          onClose={onClose}
        >
          <BottomSheetScrollView>
            <View style={[styles.content, contentPadding]}>
              <Row gap={spacing.medium}>
                <AppText
                  role="heading"
                  variant="heading"
                  maxFontSizeMultiplier={1.6}
                  style={styles.title}
                >
                  {title}
                </AppText>
                <IconButton icon="close" label={t('common.close')} onPress={onClose} />
              </Row>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.scrim, overflow: 'hidden' },
  content: { gap: spacing.medium },
  title: { flex: 1 },
});
