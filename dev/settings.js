import { hash } from 'node:crypto';

import { parseSettings } from '../server/settings.js';

export function createDevSettings(environment) {
  return parseSettings({
    MAIL_FROM: 'Dochak <support@dochak.test>',
    // Constant, so that ID numbers in the dev database stay readable after a restart.
    SECRET_KEY: hash('sha256', 'dochak development key', 'base64'),
    LOG_LEVEL: 'warn',
    ...environment,
  });
}
