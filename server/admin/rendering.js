import path from 'node:path';

import { Eta } from 'eta';

import { selectLanguage } from '../../domain/languages.js';
import { AppError } from '../errors.js';
import { describeError } from '../http/errors.js';
import { ADMIN_LANGUAGES, ADMIN_MESSAGES } from './locales/index.js';
import { loadNavigation } from './navigation.js';
import { VIEW_HELPERS_BY_LANGUAGE } from './view-helpers.js';

const LANGUAGE_COOKIE = 'admin_language';
const LANGUAGE_COOKIE_MAX_AGE_SECONDS = 365 * 24 * 3600;

const templates = new Eta({
  views: path.join(import.meta.dirname, 'views'),
  cache: true,
  functionHeader: `const { ${Object.keys(VIEW_HELPERS_BY_LANGUAGE.en)} } = it;`,
});

function sendTemplate(reply, template, data) {
  const { language } = reply.request;
  const html = templates.render(template, {
    ...VIEW_HELPERS_BY_LANGUAGE[language],
    language,
    ...data,
  });
  return reply.header('cache-control', 'no-store').type('text/html; charset=utf-8').send(html);
}

/** The language button is a link with `?language=`, and a cookie remembers the choice. */
function resolveLanguage(request, reply) {
  const requested = request.query.language;
  if (ADMIN_LANGUAGES.includes(requested)) {
    reply.setCookie(LANGUAGE_COOKIE, requested, { maxAge: LANGUAGE_COOKIE_MAX_AGE_SECONDS });
    return requested;
  }
  const browserLanguage = selectLanguage(request.headers['accept-language']?.split(',') ?? []);
  const candidates = [request.cookies[LANGUAGE_COOKIE], browserLanguage];
  return candidates.find((language) => ADMIN_LANGUAGES.includes(language)) ?? 'en';
}

function sendErrorPage(error, request, reply) {
  const { statusCode, body } = describeError(error, request.language);
  if (statusCode >= 500) request.log.error({ err: error }, 'Admin request failed');
  return sendTemplate(reply.code(statusCode), 'error', {
    message: body.message,
    isFormExpired: String(error.code).startsWith('FST_CSRF'),
  });
}

/** Adds `request.language`, `reply.renderPage` and the error pages. */
export function addRendering(app, { db, getNow }) {
  app.decorateRequest('language', 'en');
  app.decorateRequest('operator', null);
  app.addHook('onRequest', async (request, reply) => {
    request.language = resolveLanguage(request, reply);
  });

  /** A page that answers a POST gives `pageUrl`, the address at which GET shows the same page. */
  app.decorateReply('renderPage', async function renderPage(template, data) {
    const { operator, query, url, routeOptions } = this.request;
    const isNotice = Object.keys(ADMIN_MESSAGES.en.notices).includes(query.notice);
    return sendTemplate(this, template, {
      operator,
      navigation: operator && (await loadNavigation({ db, now: getNow() })),
      csrfToken: this.generateCsrf(),
      notice: isNotice ? query.notice : null,
      pageName: routeOptions.url.split('/')[2],
      pageUrl: url,
      ...data,
    });
  });

  app.setErrorHandler(sendErrorPage);
  app.setNotFoundHandler((request, reply) =>
    sendErrorPage(new AppError('not_found'), request, reply),
  );
}
