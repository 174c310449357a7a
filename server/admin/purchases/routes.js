import { listQuerySchema } from '../forms.js';
import { listEsimOrders, listUnsettledPayments } from './queries.js';

export function registerPurchaseRoutes(app, { db }) {
  app.get('/payments', async (request, reply) => {
    const listQuery = listQuerySchema.parse(request.query);
    const page = await listUnsettledPayments(db, listQuery);
    return reply.renderPage('payments', { listQuery, page });
  });

  app.get('/esim-orders', async (request, reply) => {
    const listQuery = listQuerySchema.parse(request.query);
    const page = await listEsimOrders(db, listQuery);
    return reply.renderPage('esim-orders', { listQuery, page });
  });
}
