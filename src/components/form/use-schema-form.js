import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { showRequestError } from './request-error.js';
import { convertIssueToViolation } from '../../../domain/validation.js';
import { useAccount } from '../../contexts/auth.js';

/**
 * The form pattern: validates with a domain schema, in the user's language. `submit` passes the
 * parsed values to `onSubmit` and shows what it throws. With a `draftKey`, the values are stored
 * as they are typed, and restored until a submit succeeds.
 */
export function useSchemaForm({ schema, defaultValues, draftKey, onSubmit }) {
  const { t, i18n } = useTranslation();
  const storage = useAccount().session?.storage;
  const storageKey = draftKey && `draft/${draftKey}`;

  function translateIssue(issue) {
    const { rule, values } = convertIssueToViolation(issue);
    return i18n.t(`validation.${rule}`, values);
  }

  const form = useForm({
    resolver: zodResolver(schema, { error: translateIssue }),
    defaultValues: { ...defaultValues, ...(storageKey && storage.getItem(storageKey)) },
  });
  const { subscribe, trigger } = form;
  const { isSubmitted } = form.formState;

  useEffect(() => {
    if (!storageKey) return;
    const callback = ({ values }) => storage.setItem(storageKey, values);
    return subscribe({ formState: { values: true }, callback });
  }, [subscribe, storage, storageKey]);

  // Validating again rewrites the visible messages in the new language.
  useEffect(() => {
    if (!isSubmitted) return;
    const revalidate = () => trigger();
    i18n.on('languageChanged', revalidate);
    return () => i18n.off('languageChanged', revalidate);
  }, [i18n, isSubmitted, trigger]);

  const submit = form.handleSubmit(async (values) => {
    try {
      await onSubmit(values);
      if (storageKey) await storage.removeItem(storageKey);
    } catch (error) {
      showRequestError(form, error, t);
    }
  });

  return { form, control: form.control, submit, isSubmitting: form.formState.isSubmitting };
}
