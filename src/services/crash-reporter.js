/** Sentry is loaded only when `dsn` is set, and after the first screen's code. */
export function createCrashReporter(dsn) {
  const sentryPromise = dsn
    ? import('./sentry.js').then((module) => module.startSentry(dsn))
    : null;

  return {
    setUserId: async (id) => (await sentryPromise)?.setUser(id ? { id } : null),
    reportError: async (error) => (await sentryPromise)?.captureException(error),
  };
}
