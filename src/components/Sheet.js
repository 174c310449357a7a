import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { createContext, useContext, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './Button.js';
import { Column, Row } from './Layout.js';
import { useOpenSheetRegistration } from './SheetProvider.js';
import { Heading, Paragraph } from './Text.js';
import { useDialogKeys } from './use-dialog-keys.js';
import { colors, radii, spacing } from '../styles/index.js';
import { useAnnouncement } from '../utils/use-announcement.js';

const TALL_SNAP_POINTS = ['90%'];
const IsInSheetContext = createContext(false);

export function useIsInSheet() {
  return useContext(IsInSheetContext);
}

// The library's own background and handle announce themselves as sliders, in English.
function Background({ style }) {
  return <View style={[style, styles.background]} />;
}

function Handle() {
  return <View style={styles.handle} />;
}

function Backdrop({ style, ...props }) {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      style={[style, styles.backdrop]}
    />
  );
}

/**
 * A modal bottom sheet, controlled by `disclosure` (see useDisclosure). It fits its content,
 * unless `isTall`: then its height is fixed and the content brings its own scrolling list.
 */
export function Sheet({
  disclosure,
  title,
  subtitle,
  isTall,
  isContentDraggable = true,
  children,
}) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const modalRef = useRef(null);
  const isPresentedRef = useRef(false);
  const [dialog, setDialog] = useState(null);
  const { isOpen, close } = disclosure;

  useEffect(() => {
    if (!isOpen) return;
    Keyboard.dismiss();
    isPresentedRef.current = true;
    modalRef.current.present();
  }, [isOpen]);

  // Dismissing a modal that the user has already swiped away would stop it from opening again.
  useEffect(() => {
    if (!isOpen && dialog && isPresentedRef.current) modalRef.current.dismiss();
  }, [isOpen, dialog]);

  function handleDismiss() {
    isPresentedRef.current = false;
    close();
  }

  useOpenSheetRegistration(isOpen);
  useAnnouncement(isOpen && title);
  useDialogKeys(isOpen ? dialog : null, close);

  const content = (
    <Column
      ref={setDialog}
      role="dialog"
      aria-modal
      aria-label={title}
      tabIndex={-1}
      onAccessibilityEscape={close}
      grow={isTall}
      style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
    >
      <Row align="flex-start">
        <Column grow gap="xs" style={styles.titles}>
          <Heading variant="heading">{title}</Heading>
          {subtitle && <Paragraph>{subtitle}</Paragraph>}
        </Column>
        <IconButton icon="close" label={t('common.close')} onPress={close} />
      </Row>
      <IsInSheetContext.Provider value>{children}</IsInSheetContext.Provider>
    </Column>
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      topInset={insets.top + spacing.lg}
      enableDynamicSizing={!isTall}
      snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
      enableContentPanningGesture={isContentDraggable}
      keyboardBlurBehavior="restore"
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backgroundComponent={Background}
      handleComponent={Handle}
      backdropComponent={Backdrop}
    >
      {isTall ? (
        content
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">{content}</BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  backdrop: { backgroundColor: colors.night },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginVertical: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.track,
  },
  content: { paddingHorizontal: spacing.xl, outlineStyle: 'solid', outlineWidth: 0 },
  titles: { paddingTop: spacing.sm },
});
