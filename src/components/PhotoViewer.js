import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet } from 'react-native';
import {
  Directions,
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './Button.js';
import { Column, Row } from './Layout.js';
import { Photo } from './Photo.js';
import { Text } from './Text.js';
import { colors, spacing, tones } from '../styles/index.js';

/** Shows `urls[index]` full screen. `onChangeIndex(null)` closes it. */
export function PhotoViewer({ urls, index, onChangeIndex }) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  if (index === null) return null;

  const label = t('photos.position', { number: index + 1, total: urls.length });
  const closeViewer = () => onChangeIndex(null);
  const showNext = () => onChangeIndex((index + 1) % urls.length);
  const showPrevious = () => onChangeIndex((index + urls.length - 1) % urls.length);
  const swipeGesture = Gesture.Race(
    Gesture.Fling().runOnJS(true).direction(Directions.LEFT).onStart(showNext),
    Gesture.Fling().runOnJS(true).direction(Directions.RIGHT).onStart(showPrevious),
  );

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={closeViewer}
    >
      <GestureHandlerRootView style={[styles.viewer, { paddingTop: top, paddingBottom: bottom }]}>
        <StatusBar style="light" />
        <Row justify="space-between" style={styles.controls}>
          <Text variant="label" color={colors.onDark}>
            {label}
          </Text>
          <IconButton
            icon="close"
            tone={tones.onDark}
            label={t('common.close')}
            onPress={closeViewer}
          />
        </Row>
        <GestureDetector gesture={swipeGesture}>
          <Column grow collapsable={false}>
            <Photo url={urls[index]} label={label} contentFit="contain" style={styles.photo} />
          </Column>
        </GestureDetector>
        {urls.length > 1 && (
          <Row justify="center" gap="xxxl" style={styles.controls}>
            <IconButton
              icon="chevron-back"
              tone={tones.onDark}
              label={t('photos.previous')}
              onPress={showPrevious}
            />
            <IconButton
              icon="chevron-forward"
              tone={tones.onDark}
              label={t('photos.next')}
              onPress={showNext}
            />
          </Row>
        )}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.night },
  controls: { padding: spacing.lg },
  photo: { flex: 1, borderRadius: 0, backgroundColor: colors.night },
});
