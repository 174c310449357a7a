import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequestForm } from './use-request-form.js';
import { convertIssueToViolation } from '../../../domain/validation.js';
import { useAccount } from '../../contexts/auth.js';

/**
 * Extends useRequestForm with a domain schema, whose messages show in the user's language. With
 * a `draftKey`, the values are stored as they are typed, and restored until a submit succeeds;
 * `discardDraft` is a function while a restored draft is in the form.
 */
export function useSchemaForm({ schema, defaultValues, draftKey, onSubmit }) {
  const { i18n } = useTranslation();
  const { storage } = useAccount().session;
  const storageKey = draftKey && `draft/${draftKey}`;
  const [restoredDraft, setRestoredDraft] = useState(
    () => storageKey && storage.getItem(storageKey),
  );

  function translateIssue(issue) {
    const { rule, values } = convertIssueToViolation(issue);
    return i18n.t(`validation.${rule}`, values);
  }

  const requestForm = useRequestForm({
    resolver: zodResolver(schema, { error: translateIssue }),
    defaultValues: { ...defaultValues, ...restoredDraft },
    async onSubmit(values) {
      await onSubmit(values);
      if (storageKey) await storage.removeItem(storageKey);
    },
  });
  const { subscribe, trigger, reset, formState } = requestForm.form;
  const { isSubmitted } = formState;

  useEffect(() => {
    if (!storageKey) return;
    // Only an edit names its field; a reset does not, and must not become a draft.
    const callback = ({ name, values }) => name && storage.setItem(storageKey, values);
    return subscribe({ formState: { values: true }, callback });
  }, [subscribe, storage, storageKey]);

  // Validating again rewrites the visible messages in the new language.
  useEffect(() => {
    if (!isSubmitted) return;
    const revalidate = () => trigger();
    i18n.on('languageChanged', revalidate);
    return () => i18n.off('languageChanged', revalidate);
  }, [i18n, isSubmitted, trigger]);

  function discardDraft() {
    reset(defaultValues);
    setRestoredDraft(null);
    storage.removeItem(storageKey);
  }

  return { ...requestForm, discardDraft: restoredDraft && discardDraft };
}
