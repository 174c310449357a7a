import { BlurView } from 'expo-blur';
import { Camera, CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button.js';
import { WarningNote } from '../../../components/Note.js';
import { FixedScreen } from '../../../components/Screen.js';
import { Heading, Text } from '../../../components/Text.js';
import { colors, radii, spacing } from '../../../styles/index.js';

// ISO/IEC 7810 ID-1, in millimetres.
const CARD_ASPECT_RATIO = 85.6 / 53.98;

export async function isCameraDenied() {
  return (await Camera.getCameraPermissionsAsync()).status === 'denied';
}

export async function requestCameraPermission() {
  return (await Camera.requestCameraPermissionsAsync()).granted;
}

/** Browsers open the camera at 640 by 480 pixels, which is too few to read a card. */
async function raiseBrowserResolution(container) {
  const video = container.querySelector('video');
  await video.play();
  await video.srcObject.getVideoTracks()[0].applyConstraints({ width: 1920, height: 1080 });
}

function CardGuide() {
  const { t } = useTranslation();
  return (
    <View style={StyleSheet.absoluteFill}>
      <BlurView tint="dark" intensity={100} style={[styles.shade, styles.topShade]}>
        <Heading level={1} variant="heading" color={colors.onDark} align="center">
          {t('sim.scan.cameraTitle')}
        </Heading>
      </BlurView>
      <View style={styles.outline} />
      <BlurView tint="dark" intensity={100} style={styles.shade}>
        <Text color={colors.onDark} align="center">
          {t('sim.scan.cameraTips')}
        </Text>
      </BlurView>
    </View>
  );
}

export function CardCamera({ onCapture }) {
  const { t } = useTranslation();
  const containerRef = useRef(null);
  const cameraRef = useRef(null);
  const [isBusy, setIsBusy] = useState(true);
  const [hasFailed, setHasFailed] = useState(false);

  async function runCameraTask(task) {
    setIsBusy(true);
    try {
      await task();
    } catch {
      setHasFailed(true);
    }
    setIsBusy(false);
  }

  async function prepareCamera() {
    if (Platform.OS === 'web') await raiseBrowserResolution(containerRef.current);
  }

  async function takePhoto() {
    const { uri } = await cameraRef.current.takePictureAsync({ imageType: 'jpg', quality: 0.95 });
    onCapture(uri);
  }

  return (
    <FixedScreen
      backgroundColor={colors.night}
      footer={
        <>
          {hasFailed && <WarningNote>{t('sim.scan.cameraFailed')}</WarningNote>}
          <Button
            icon="camera"
            label={t('sim.scan.shutter')}
            isLoading={isBusy}
            onPress={() => runCameraTask(takePhoto)}
          />
        </>
      }
    >
      <View ref={containerRef} style={styles.camera}>
        <CameraView
          ref={cameraRef}
          facing="back"
          onCameraReady={() => runCameraTask(prepareCamera)}
          onMountError={() => setHasFailed(true)}
          style={styles.camera}
        />
      </View>
      <CardGuide />
    </FixedScreen>
  );
}

const styles = StyleSheet.create({
  camera: { flex: 1 },
  shade: { flex: 1, padding: spacing.xl },
  topShade: { justifyContent: 'flex-end' },
  outline: {
    alignSelf: 'center',
    width: '88%',
    aspectRatio: CARD_ASPECT_RATIO,
    marginVertical: spacing.xl,
    borderRadius: radii.button,
    borderWidth: 3,
    borderColor: colors.onDark,
  },
});
