import { Image } from 'expo-image';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { POST_MAX_PHOTOS } from '../../../domain/posts.js';
import { Button, IconButton } from '../../components/Button.js';
import { FieldError } from '../../components/form/FieldFrame.js';
import { Row } from '../../components/Layout.js';
import { PermissionNote } from '../../components/Note.js';
import { Photo } from '../../components/Photo.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { radii, spacing, tones } from '../../styles/index.js';
import { usePhotoPicker } from '../../utils/use-photo-picker.js';

function PhotoTile({ onRemove, children }) {
  const { t } = useTranslation();
  return (
    <View style={styles.tile}>
      {children}
      {onRemove && (
        <View style={styles.removeButton}>
          <IconButton
            icon="close"
            size={24}
            tone={tones.slate}
            label={t('photos.remove')}
            onPress={onRemove}
          />
        </View>
      )}
    </View>
  );
}

function UploadTile({ upload: { uri, progress, hasFailed }, photoUploads }) {
  const { t } = useTranslation();
  return (
    <PhotoTile onRemove={hasFailed && (() => photoUploads.removeUpload(uri))}>
      <Image
        source={uri}
        accessibilityLabel=""
        style={[StyleSheet.absoluteFill, styles.unsentPhoto]}
      />
      {hasFailed ? (
        <IconButton
          icon="refresh"
          tone={tones.primary}
          label={t('common.retry')}
          onPress={() => photoUploads.sendUpload(uri)}
        />
      ) : (
        <ProgressBar percent={Math.round(progress * 100)} label={t('photos.uploading')} />
      )}
    </PhotoTile>
  );
}

/** `photoUploads` is the result of usePhotoUploads. */
export function PhotosField({ control, photoUploads }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'photoUrls' });
  const { value: urls, onChange } = field;
  const photoPicker = usePhotoPicker();
  const photoCount = urls.length + photoUploads.uploads.length;

  async function addPhotos() {
    photoUploads.addPhotos(await photoPicker.pickPhotoUris(POST_MAX_PHOTOS - photoCount));
  }

  return (
    <>
      {photoCount > 0 && (
        <Row wrap>
          {urls.map((url) => (
            <PhotoTile key={url} onRemove={() => onChange(urls.filter((other) => other !== url))}>
              <Photo isThumbnail url={url} style={StyleSheet.absoluteFill} />
            </PhotoTile>
          ))}
          {photoUploads.uploads.map((upload) => (
            <UploadTile key={upload.uri} upload={upload} photoUploads={photoUploads} />
          ))}
        </Row>
      )}
      <FieldError message={fieldState.error?.message} />
      {photoPicker.isDenied && <PermissionNote message={t('permissions.photosDenied')} />}
      <Button
        isCompact
        requiresNetwork
        icon="images-outline"
        tone={tones.accent}
        label={`${t('photos.add')} (${photoCount}/${POST_MAX_PHOTOS})`}
        disabled={photoCount >= POST_MAX_PHOTOS}
        isLoading={photoUploads.isConverting}
        onPress={addPhotos}
      />
    </>
  );
}

const styles = StyleSheet.create({
  tile: { width: 96, height: 96, justifyContent: 'flex-end', padding: spacing.sm },
  unsentPhoto: { borderRadius: radii.control, opacity: 0.5 },
  removeButton: { position: 'absolute', top: -6, right: -6 },
});
