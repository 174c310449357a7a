import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TextButton } from '../../components/Button.js';
import { FieldError } from '../../components/form/FieldFrame.js';
import { Column, Row } from '../../components/Layout.js';
import { Photo } from '../../components/Photo.js';
import { PhotoViewer } from '../../components/PhotoViewer.js';
import { MutedText, Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { TranslationLine } from '../../components/Translation.js';
import { useAccount } from '../../contexts/auth.js';
import { useRecordTranslation } from '../../queries/translations.js';
import { getPersistedPhotoUri } from '../../services/photo-files.js';
import { colors, radii, shadows, spacing } from '../../styles/index.js';
import { joinDetails, useFormatters } from '../../utils/format.js';

function MessagePhoto({ message: { photo: unsentPhoto, imageUrl, text } }) {
  const { t } = useTranslation();
  const [viewedIndex, setViewedIndex] = useState(null);
  if (unsentPhoto) {
    return (
      <Image
        source={getPersistedPhotoUri(unsentPhoto)}
        accessibilityLabel={t('photos.photo')}
        style={styles.photo}
      />
    );
  }
  if (!imageUrl) return text ? null : <MutedText>{t('chat.deletedPhoto')}</MutedText>;
  return (
    <>
      <Touchable aria-label={t('photos.photo')} onPress={() => setViewedIndex(0)}>
        <Photo isThumbnail url={imageUrl} style={styles.photo} />
      </Touchable>
      <PhotoViewer urls={[imageUrl]} index={viewedIndex} onChangeIndex={setViewedIndex} />
    </>
  );
}

/** A photo that has not uploaded can be deleted too, since it holds up the messages behind it. */
function UnsentMessageActions({ message }) {
  const { t } = useTranslation();
  const { outbox } = useAccount().session;
  const { errorMessage, photo, imageUrl } = message;
  if (!errorMessage && (!photo || imageUrl)) return null;
  return (
    <>
      <FieldError message={errorMessage} />
      <Row gap="lg">
        {errorMessage && (
          <TextButton label={t('common.retry')} onPress={() => outbox.retry(message)} />
        )}
        <TextButton
          color={colors.muted}
          label={t('common.delete')}
          onPress={() => outbox.discard(message)}
        />
      </Row>
    </>
  );
}

/** `status` is sending, sent, read or failed for the user's own message, and null for the peer's. */
export function MessageBubble({ message, status }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const translation = useRecordTranslation('message', message);
  const isOwn = status !== null;

  return (
    <Column gap="xs" style={[styles.message, isOwn && styles.ownMessage]}>
      <MessagePhoto message={message} />
      {message.text && (
        <Column gap="xs" style={[styles.bubble, isOwn ? styles.ownBubble : styles.peerBubble]}>
          <Text selectable color={isOwn ? colors.onDark : colors.ink}>
            {translation.text.text}
          </Text>
          {!isOwn && <TranslationLine translation={translation} />}
        </Column>
      )}
      <MutedText variant="caption">
        {joinDetails(
          formatTimestamp(message.createdAt, 'time'),
          isOwn && t(`chat.statuses.${status}`),
        )}
      </MutedText>
      <UnsentMessageActions message={message} />
    </Column>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'flex-start', paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  ownMessage: { alignItems: 'flex-end' },
  bubble: { maxWidth: '84%', paddingHorizontal: 14, paddingVertical: 10, borderRadius: radii.card },
  ownBubble: { borderBottomRightRadius: 6, backgroundColor: colors.navy },
  peerBubble: { borderBottomLeftRadius: 6, backgroundColor: colors.surface, ...shadows.card },
  photo: { width: 200, height: 160, borderRadius: radii.button },
});
