import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes } from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const ID_NUMBER_KEY_VERSION = 'v1';
const KEY_BYTES = 32;
const IV_BYTES = 12;
const CIPHER_OPTIONS = { authTagLength: 16 };

/** Derives an independent key for each purpose from SECRET_KEY. */
export function createKeys(secretKey) {
  function deriveKey(purpose) {
    return Buffer.from(hkdfSync('sha256', secretKey, '', `dochak:${purpose}`, KEY_BYTES));
  }

  const hashKey = deriveKey('hash');

  return {
    cookieSecret: deriveKey('cookie').toString('base64url'),

    /** A keyed hash, for values that are too guessable for a plain one. */
    hashValues(...values) {
      return createHmac('sha256', hashKey).update(JSON.stringify(values)).digest('base64url');
    },

    /** Returns `version.iv.ciphertext.tag`, which decrypts only with the same `recordId`. */
    encryptIdNumber(idNumber, recordId) {
      const key = deriveKey(`id-number:${ID_NUMBER_KEY_VERSION}`);
      const iv = randomBytes(IV_BYTES);
      const cipher = createCipheriv(CIPHER, key, iv, CIPHER_OPTIONS).setAAD(Buffer.from(recordId));
      const ciphertext = Buffer.concat([cipher.update(idNumber), cipher.final()]);
      const parts = [iv, ciphertext, cipher.getAuthTag()].map((part) => part.toString('base64url'));
      return [ID_NUMBER_KEY_VERSION, ...parts].join('.');
    },

    decryptIdNumber(encrypted, recordId) {
      const [version, ...parts] = encrypted.split('.');
      const [iv, ciphertext, authTag] = parts.map((part) => Buffer.from(part, 'base64url'));
      const key = deriveKey(`id-number:${version}`);
      const decipher = createDecipheriv(CIPHER, key, iv, CIPHER_OPTIONS);
      decipher.setAAD(Buffer.from(recordId)).setAuthTag(authTag);
      return Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString();
    },
  };
}
