import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../contexts/auth.js';
import { deletePhotoFile } from '../services/photo-files.js';
import { convertToUploadJpeg } from '../services/photos.js';
import { getErrorMessage } from '../utils/error-message.js';
import { showToast } from '../utils/toast.js';

/** `uploads` lists the unfinished ones as { uri, progress, hasFailed }. */
export function usePhotoUploads(onUploaded) {
  const { t } = useTranslation();
  const { api } = useAccount();
  const [uploads, setUploads] = useState([]);
  const [isConverting, setIsConverting] = useState(false);

  const showError = (error) => showToast('error', getErrorMessage(error, t));

  function updateUpload(uri, changes) {
    setUploads((current) =>
      current.map((upload) => (upload.uri === uri ? { ...upload, ...changes } : upload)),
    );
  }

  function removeUpload(uri) {
    setUploads((current) => current.filter((upload) => upload.uri !== uri));
    deletePhotoFile(uri);
  }

  async function sendUpload(uri) {
    updateUpload(uri, { progress: 0, hasFailed: false });
    try {
      const reportProgress = (progress) => updateUpload(uri, { progress });
      const { url } = await api.uploadPhoto('/uploads', uri, reportProgress);
      onUploaded(url);
      removeUpload(uri);
    } catch (error) {
      updateUpload(uri, { hasFailed: true });
      showError(error);
    }
  }

  // Photos go one at a time, which keeps their order and bounds memory use.
  async function addPhotos(sourceUris) {
    const jpegUris = [];
    setIsConverting(true);
    for (const sourceUri of sourceUris) {
      try {
        const uri = await convertToUploadJpeg(sourceUri);
        jpegUris.push(uri);
        setUploads((current) => [...current, { uri, progress: 0, hasFailed: false }]);
      } catch (error) {
        showError(error);
      }
    }
    setIsConverting(false);
    for (const uri of jpegUris) await sendUpload(uri);
  }

  return { uploads, isConverting, addPhotos, sendUpload, removeUpload };
}
