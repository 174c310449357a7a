import { createAuditLog } from './features/account/audit-log.js';
import { createAccountDeletion } from './features/account/deletion.js';
import { createAccount } from './features/account/service.js';
import { createApplications } from './features/applications/service.js';
import { createSignInCodes } from './features/auth/codes.js';
import { createSessions } from './features/auth/sessions.js';
import { createSignIn } from './features/auth/sign-in.js';
import { createChats } from './features/chat/chats.js';
import { createMessages } from './features/chat/messages.js';
import { createUnreadMessages } from './features/chat/unread.js';
import { createComments } from './features/community/comments.js';
import { createPosts } from './features/community/posts.js';
import { createConfig } from './features/config/service.js';
import { createEsimCatalogue } from './features/esim/catalogue.js';
import { createEsimOrders } from './features/esim/orders.js';
import { createEsimPurchases } from './features/esim/purchases.js';
import { createEsimUsage } from './features/esim/usage.js';
import { createJobList } from './features/jobs/list.js';
import { createJobs } from './features/jobs/service.js';
import { createBlocks } from './features/moderation/blocks.js';
import { createReports } from './features/moderation/reports.js';
import { createModeration } from './features/moderation/service.js';
import { createNotices } from './features/notices/service.js';
import { createLedger } from './features/payments/ledger.js';
import { createSettlement } from './features/payments/settlement.js';
import { createSimApplications } from './features/sim/applications.js';
import { createSimCatalogue } from './features/sim/catalogue.js';
import { createSimOperations } from './features/sim/operations.js';
import { createSimPurchases } from './features/sim/purchases.js';
import { createCardScanner } from './features/sim/scanner.js';
import { createTranslationCache } from './features/translation/cache.js';
import { createTranslationLookup } from './features/translation/lookup.js';
import { createTranslations } from './features/translation/service.js';
import { createUploads } from './features/uploads/service.js';
import { createIdempotency } from './http/idempotency.js';
import { createRateLimits } from './http/rate-limits.js';
import { createKeys } from './keys.js';

// In dependency order: a factory receives the context and every service listed above it.
const SERVICE_FACTORIES = {
  keys: ({ settings }) => createKeys(settings.secretKey),
  rateLimits: createRateLimits,
  idempotency: createIdempotency,
  notices: createNotices,
  auditLog: createAuditLog,
  config: createConfig,

  sessions: createSessions,
  signInCodes: createSignInCodes,
  signIn: createSignIn,
  account: createAccount,

  ledger: createLedger,
  simPurchases: createSimPurchases,
  esimPurchases: createEsimPurchases,
  settlement: createSettlement,

  cardScanner: createCardScanner,
  simCatalogue: createSimCatalogue,
  simApplications: createSimApplications,
  simOperations: createSimOperations,

  esimCatalogue: createEsimCatalogue,
  esimUsage: createEsimUsage,
  esimOrders: createEsimOrders,

  translationCache: createTranslationCache,
  translations: createTranslations,
  uploads: createUploads,

  jobs: createJobs,
  jobList: createJobList,
  chats: createChats,
  messages: createMessages,
  unreadMessages: createUnreadMessages,
  applications: createApplications,

  posts: createPosts,
  comments: createComments,
  blocks: createBlocks,
  reports: createReports,
  moderation: createModeration,

  translationLookup: createTranslationLookup,
  accountDeletion: createAccountDeletion,
};

/**
 * @param {object} context db, pool, settings, timings, getNow, logger, realtime, providers,
 *   mailer and cardReader.
 */
export function createServices(context) {
  const services = {};
  for (const [name, createService] of Object.entries(SERVICE_FACTORIES)) {
    services[name] = createService({ ...context, ...services });
  }
  return services;
}

/** The work that each process repeats on a timer. */
export function listSweeps(services) {
  return {
    payments: services.settlement.settleDuePayments,
    unreadMessages: services.unreadMessages.queueReminders,
    async expiry() {
      await services.jobs.closeExpired();
      await services.esimUsage.expireOrders();
      await services.uploads.deleteUnused();
      await services.sessions.deleteExpired();
      await services.signInCodes.deleteExpired();
    },
  };
}
