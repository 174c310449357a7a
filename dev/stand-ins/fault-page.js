import formbody from '@fastify/formbody';
import Fastify from 'fastify';

const LABEL_BY_FAULT = {
  declinePayment: 'Decline payments',
  failPayment: 'Leave the outcome of payments unknown',
  failRefund: 'Fail refunds',
  failProvisioning: 'Fail eSIM provisioning',
  failUsage: 'Fail eSIM usage checks',
  failTranslation: 'Fail translations',
};

function renderPage(faults) {
  const checkboxes = Object.entries(LABEL_BY_FAULT).map(
    ([fault, label]) =>
      `<p><label><input type="checkbox" name="${fault}" ${faults.has(fault) ? 'checked' : ''}>
        ${label}</label></p>`,
  );
  return `<!doctype html>
    <html lang="en">
    <meta charset="utf-8">
    <title>Stand-in faults</title>
    <body style="font: 16px system-ui; margin: 48px">
    <h1>Stand-in faults</h1>
    <form method="post">${checkboxes.join('')}<button>Apply</button></form>`;
}

/** Serves a form that edits `faults`, the Set of fault names that the stand-ins consult. */
export async function startFaultPage({ faults, port }) {
  const app = Fastify().register(formbody);
  app.get('/', (request, reply) => reply.type('text/html').send(renderPage(faults)));
  app.post('/', (request, reply) => {
    faults.clear();
    for (const fault of Object.keys(request.body ?? {})) faults.add(fault);
    return reply.redirect('/', 303);
  });
  const url = await app.listen({ host: '127.0.0.1', port });
  return { url, stop: () => app.close() };
}
