import { codeRequestSchema, codeVerificationSchema } from '../../domain/account.js';
import { parseInput } from '../errors.js';
import { createFormHandler } from './forms.js';
import { buildUrl } from './urls.js';
import { ADMIN_SESSION_TTL_MS } from '../features/auth/sessions.js';

export const SESSION_COOKIE = 'admin_session';

const SIGN_IN_URL = '/admin/sign-in';

function renderSignIn(request, reply, refusal) {
  return reply.renderPage('sign-in', { refusal, pageUrl: SIGN_IN_URL });
}

function renderVerification(request, reply, refusal) {
  const { success, data } = codeRequestSchema.safeParse(refusal?.values ?? request.query);
  if (!success) return renderSignIn(request, reply, refusal);
  const pageUrl = buildUrl('/admin/verify', data);
  return reply.renderPage('verify', { email: data.email, refusal, pageUrl });
}

export function registerSignInRoutes(app, { services }) {
  async function requestCode({ body, language, ip }) {
    const { email } = parseInput(codeRequestSchema, body);
    await services.signIn.requestCode({ email, language, ip, audience: 'admin' });
    return buildUrl('/admin/verify', { email });
  }

  async function verifyCode({ body, language }, reply) {
    const input = parseInput(codeVerificationSchema, body);
    const { token } = await services.signIn.verifyCode({ ...input, language, audience: 'admin' });
    reply.setCookie(SESSION_COOKIE, token, { maxAge: ADMIN_SESSION_TTL_MS / 1000 });
    return '/admin';
  }

  app.get('/sign-in', renderSignIn);
  app.post('/sign-in', createFormHandler({ submit: requestCode, renderForm: renderSignIn }));
  app.get('/verify', renderVerification);
  app.post('/verify', createFormHandler({ submit: verifyCode, renderForm: renderVerification }));
}

/** Guards every route of `app`, and sets `request.operator` and `request.sessionId`. */
export function addOperatorGuard(app, { services }) {
  app.decorateRequest('sessionId', null);
  app.addHook('onRequest', async (request, reply) => {
    const session = await services.sessions.authenticate(request.cookies[SESSION_COOKIE], 'admin');
    if (!session) return reply.redirect(SIGN_IN_URL, 303);
    request.operator = session.user;
    request.sessionId = session.sessionId;
  });
}

export function registerSignOutRoute(app, { services }) {
  app.post('/sign-out', async ({ sessionId }, reply) => {
    await services.sessions.revoke(sessionId);
    return reply.clearCookie(SESSION_COOKIE).redirect(SIGN_IN_URL, 303);
  });
}
