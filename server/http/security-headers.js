import helmet from 'helmet';

/**
 * Sets security headers on every reply of `app`. `directives` extend a content security policy
 * that allows only our own origin; other options go to helmet.
 */
export function addSecurityHeaders(app, settings, { directives, ...options } = {}) {
  const setHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
        imgSrc: ["'self'", 'data:'],
        objectSrc: ["'none'"],
        ...(settings.isHttps && { upgradeInsecureRequests: [] }),
        ...directives,
      },
    },
    // Browsers ignore these over http, and log an error for some.
    strictTransportSecurity: settings.isHttps,
    crossOriginOpenerPolicy: settings.isHttps,
    originAgentCluster: settings.isHttps,
    // These mattered only to Internet Explorer and Flash.
    xDownloadOptions: false,
    xPermittedCrossDomainPolicies: false,
    xXssProtection: false,
    ...options,
  });
  app.addHook('onRequest', (request, reply, done) => setHeaders(request.raw, reply.raw, done));
}
