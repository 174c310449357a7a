import { create as createAxios, isCancel } from 'axios';

import { ApiError } from './api-error.js';
import { createPhotoFormData } from './photo-files.js';

const REQUEST_TIMEOUT_MS = 20_000;
const UPLOAD_TIMEOUT_MS = 90_000;
const SESSION_ENDING_CODES = ['unauthorized', 'account_suspended'];

function convertAxiosError(error) {
  const body = error.response?.data;
  return new ApiError(body?.code ? body : { code: 'network', message: error.message });
}

export function createApi({ apiUrl, httpAdapter, token, getLanguage, onSessionEnded }) {
  const client = createAxios({
    baseURL: apiUrl,
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });

  async function sendRequest(config) {
    try {
      const headers = { 'Accept-Language': getLanguage(), ...config.headers };
      const response = await client.request({ ...config, headers });
      return response.data;
    } catch (error) {
      if (isCancel(error)) throw error;
      const apiError = convertAxiosError(error);
      if (SESSION_ENDING_CODES.includes(apiError.code)) onSessionEnded?.(apiError);
      throw apiError;
    }
  }

  async function uploadPhoto(url, photoUri, onProgress) {
    return sendRequest({
      method: 'post',
      url,
      data: await createPhotoFormData(photoUri),
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: UPLOAD_TIMEOUT_MS,
      onUploadProgress: (event) => onProgress?.(event.progress ?? 0),
    });
  }

  return {
    get: (url, config) => sendRequest({ method: 'get', url, ...config }),
    post: (url, data = {}, config) => sendRequest({ method: 'post', url, data, ...config }),
    patch: (url, data) => sendRequest({ method: 'patch', url, data }),
    delete: (url) => sendRequest({ method: 'delete', url }),
    uploadPhoto,
  };
}
