import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { tones } from '../../styles/index.js';
import { WarningNote } from '../Note.js';

/** Sits beside the submit button of a long form, whose invalid fields may be out of view. */
export function FormError({ control }) {
  const { t } = useTranslation();
  const { root, ...fieldErrors } = useFormState({ control }).errors;
  if (!root && Object.keys(fieldErrors).length === 0) return null;
  const serverError = root ?? Object.values(fieldErrors).find(({ type }) => type === 'server');
  return (
    <WarningNote tone={tones.danger}>{serverError?.message ?? t('errors.checkFields')}</WarningNote>
  );
}

/** Shows only an error that belongs to no field, such as a failed request. */
export function RootError({ control }) {
  const { root } = useFormState({ control }).errors;
  return root ? <FormError control={control} /> : null;
}
