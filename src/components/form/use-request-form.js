import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../utils/error-message.js';

/**
 * A form whose `submit` passes the values to `onSubmit` and shows what it throws: each of the
 * server's field messages beside its field, and anything else under `root`.
 */
export function useRequestForm({ onSubmit, ...formOptions }) {
  const { t } = useTranslation();
  const form = useForm(formOptions);

  function showRequestError(error) {
    const fieldErrors = Object.entries(error.fields ?? {}).filter(
      ([name]) => form.getValues(name) !== undefined,
    );
    for (const [name, message] of fieldErrors) form.setError(name, { type: 'server', message });
    if (fieldErrors.length === 0) form.setError('root', { message: getErrorMessage(error, t) });
  }

  const submit = form.handleSubmit(async (values) => {
    try {
      await onSubmit(values);
    } catch (error) {
      showRequestError(error);
    }
  });

  return {
    form,
    control: form.control,
    submit,
    showRequestError,
    isSubmitting: form.formState.isSubmitting,
  };
}
