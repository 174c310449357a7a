import { z } from 'zod';

import { PUBLIC_ACCESS } from '../../http/guard.js';

const configSchema = z.object({
  providers: z.object({
    payments: z.boolean(),
    esim: z.boolean(),
    translator: z.boolean(),
    cardReader: z.boolean(),
  }),
  minimumWageKrw: z.int(),
  supportEmail: z.string(),
  companyDetails: z.string().nullable(),
});

export async function registerConfigRoutes(app, { services }) {
  app.get('/health', {
    config: PUBLIC_ACCESS,
    // The app's network check sends HEAD.
    exposeHeadRoute: true,
    schema: {
      summary: 'Check that the server can take requests',
      response: { 200: z.object({ status: z.literal('ok') }) },
    },
    handler: () => services.config.checkHealth(),
  });

  app.get('/config', {
    config: PUBLIC_ACCESS,
    schema: {
      summary: 'Get the available providers, the minimum wage and the support contact',
      response: { 200: configSchema },
    },
    handler: () => services.config.getConfig(),
  });
}
