import { summarySchema, userSchema } from './schemas.js';
import { profileSchema } from '../../../domain/account.js';
import { SESSION_ACCESS } from '../../http/guard.js';
import { noContentSchema } from '../../http/schemas.js';

export async function registerAccountRoutes(app, { services }) {
  app.get('/me', {
    config: SESSION_ACCESS,
    schema: { summary: 'Get the signed-in user', response: { 200: userSchema } },
    handler: ({ user }) => user,
  });

  app.patch('/me', {
    config: SESSION_ACCESS,
    schema: {
      summary: 'Change the profile; the role can be set only once',
      body: profileSchema.partial(),
      response: { 200: userSchema },
    },
    handler: ({ user, body }) => services.account.updateProfile(user, body),
  });

  app.delete('/me', {
    config: SESSION_ACCESS,
    schema: { summary: 'Delete the account', response: { 204: noContentSchema } },
    async handler({ user }, reply) {
      await services.accountDeletion.deleteAccount(user);
      return reply.code(204).send();
    },
  });

  app.get('/me/summary', {
    schema: { summary: 'Get the counts and states shown on My', response: { 200: summarySchema } },
    handler: ({ user }) => services.account.getSummary(user),
  });
}
