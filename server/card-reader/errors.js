const MESSAGES = {
  invalid_image: 'The buffer is not a decodable JPEG, PNG or WebP image',
  too_many_pixels: 'The image exceeds the pixel limit',
  queue_full: 'The card reader queue has reached maxQueueSize',
  timeout: 'The card reader worker did not reply within timeoutMs',
  worker_failed: 'The card reader worker failed',
  unavailable: 'The card reader is unavailable',
};

export class CardReaderError extends Error {
  /** @param {keyof typeof MESSAGES} code */
  constructor(code, options) {
    super(MESSAGES[code], options);
    this.name = 'CardReaderError';
    this.code = code;
  }
}
