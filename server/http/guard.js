import { ROLES } from '../../domain/account.js';
import { AppError } from '../errors.js';

// Values for a route's `config`. Without one, a route needs a signed-in user who has a role.
export const PUBLIC_ACCESS = { isPublic: true };
export const MEMBER_ACCESS = { roles: ['member'] };
export const EMPLOYER_ACCESS = { roles: ['employer'] };
/** Also admits a user who has not finished the first sign-in, and so has no role. */
export const SESSION_ACCESS = { roles: [...ROLES, null] };

/** Guards every route of `app`, and sets `request.user` and `request.sessionId`. */
export function addAccessGuard(app, sessions) {
  app.decorateRequest('user', null);
  app.decorateRequest('sessionId', null);

  app.addHook('onRequest', async (request) => {
    const { isPublic, roles = ROLES } = request.routeOptions.config;
    if (isPublic) return;

    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization)?.[1];
    const session = await sessions.authenticate(token, 'app');
    if (!session) throw new AppError('unauthorized');

    request.user = session.user;
    request.sessionId = session.sessionId;
    if (!roles.includes(session.user.role)) throw new AppError('forbidden');
  });
}
