import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from './toast.js';
import { pickPhotos } from '../services/photos.js';

/** `isDenied` turns true once the user refuses access, so that the screen can link to Settings. */
export function usePhotoPicker() {
  const { t } = useTranslation();
  const [isDenied, setIsDenied] = useState(false);

  async function pickPhotoUris(maxCount) {
    try {
      const result = await pickPhotos(maxCount);
      setIsDenied(result.isDenied);
      return result.uris;
    } catch {
      showToast('error', t('errors.device.unreadablePhoto'));
      return [];
    }
  }

  return { isDenied, pickPhotoUris };
}
