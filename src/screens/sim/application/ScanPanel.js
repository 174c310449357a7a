import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import cardDrawing from '../../../../assets/images/card.svg';
import { Button } from '../../../components/Button.js';
import { Summary } from '../../../components/Facts.js';
import { Column, Row } from '../../../components/Layout.js';
import { ErrorNote, Hint, PermissionNote, WarningNote } from '../../../components/Note.js';
import { useConfig } from '../../../queries/config.js';
import { colors, spacing, tones } from '../../../styles/index.js';
import { useAnnouncement } from '../../../utils/use-announcement.js';
import { usePhotoPicker } from '../../../utils/use-photo-picker.js';

function getScanStatus(scanCard) {
  if (scanCard.isPending) return 'reading';
  return scanCard.data?.idNumber ? 'read' : 'idle';
}

/** `checkConsent` returns whether a photo may be sent, and otherwise shows why not. */
export function ScanPanel({ camera, scanCard, checkConsent, onPhoto }) {
  const { t } = useTranslation();
  const photoPicker = usePhotoPicker();
  const config = useConfig().data;
  const status = getScanStatus(scanCard);
  useAnnouncement(status !== 'idle' && t(`sim.scan.titles.${status}`));

  async function choosePhoto() {
    const [photoUri] = await photoPicker.pickPhotoUris(1);
    if (photoUri) onPhoto(photoUri);
  }

  if (config?.providers.cardReader === false) return <Hint>{t('sim.scan.unavailable')}</Hint>;
  return (
    <Column aria-live="polite">
      <Summary
        leading={<Image source={cardDrawing} accessibilityLabel="" style={styles.drawing} />}
        title={t(`sim.scan.titles.${status}`)}
        detail={t(`sim.scan.messages.${status}`)}
        color={status === 'read' ? colors.success : colors.ink}
        trailing={status === 'reading' && <ActivityIndicator aria-hidden color={colors.primary} />}
      />
      {scanCard.isSuccess && status !== 'read' && (
        <WarningNote>{t(`sim.scan.hints.${scanCard.data.hint ?? 'unsure'}`)}</WarningNote>
      )}
      <ErrorNote error={scanCard.error} />
      {camera.isDenied && <PermissionNote message={t('permissions.cameraDenied')} />}
      {photoPicker.isDenied && <PermissionNote message={t('permissions.photosDenied')} />}
      <Row wrap>
        <Button
          grow
          isCompact
          requiresNetwork
          icon="camera"
          tone={status === 'read' ? tones.accent : tones.primary}
          label={scanCard.isSuccess ? t('sim.scan.retake') : t('sim.scan.useCamera')}
          disabled={scanCard.isPending || !camera.CardCamera}
          onPress={() => checkConsent() && camera.open()}
        />
        <Button
          grow
          isCompact
          requiresNetwork
          icon="images-outline"
          tone={tones.neutral}
          label={t('sim.scan.usePhoto')}
          disabled={scanCard.isPending}
          onPress={() => checkConsent() && choosePhoto()}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ drawing: { width: 88, height: 56, borderRadius: spacing.sm } });
