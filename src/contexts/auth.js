import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { I18nContext } from 'react-i18next';

import { useServices } from './services.js';
import { createApi } from '../services/api.js';
import { restoreSession, startSession } from '../services/session.js';
import { showToast } from '../utils/toast.js';

const AccountContext = createContext(null);

function createAuthActions({ services, getLanguage, setAccount }) {
  const publicApi = createApi({ ...services, getLanguage });
  const showSession = (session) => setAccount({ session, user: session?.getUser() ?? null });

  async function endSession(session) {
    await session.end();
    showSession(null);
  }

  const sessionOptions = {
    services,
    getLanguage,
    onSessionEnded(session, error) {
      showToast('error', error.message);
      endSession(session);
    },
  };

  return {
    publicApi,
    endSession,
    restore: async () => showSession(await restoreSession(sessionOptions)),
    beginSession: async (credentials) =>
      showSession(await startSession(sessionOptions, credentials)),
    saveUser(session, user) {
      session.saveUser(user);
      setAccount((account) => (account.session === session ? { session, user } : account));
    },
  };
}

export function AuthProvider({ children }) {
  const services = useServices();
  const { i18n } = useContext(I18nContext);
  const { showBoundary } = useErrorBoundary();
  const [account, setAccount] = useState(null);
  const [actions] = useState(() =>
    createAuthActions({ services, getLanguage: () => i18n.language, setAccount }),
  );
  const userId = account?.user?.id;

  useEffect(() => {
    actions.restore().catch(showBoundary);
  }, [actions, showBoundary]);

  useEffect(() => {
    services.crashReporter.setUserId(userId);
  }, [services, userId]);

  const value = useMemo(
    () =>
      account && {
        ...account,
        api: account.session?.api ?? actions.publicApi,
        beginSession: actions.beginSession,
        endSession: () => actions.endSession(account.session),
        saveUser: (user) => actions.saveUser(account.session, user),
      },
    [account, actions],
  );

  if (!value) return null;
  return <AccountContext.Provider value={value}>{children}</AccountContext.Provider>;
}

/** `session` and `user` are null when nobody is signed in. */
export function useAccount() {
  return useContext(AccountContext);
}
