import { useTranslation } from 'react-i18next';

import { TextField } from '../../components/form/TextField.js';

export function DisplayNameField({ control }) {
  const { t } = useTranslation();
  return (
    <TextField
      control={control}
      name="displayName"
      label={t('profile.displayName')}
      hint={t('profile.displayNameHint')}
      autoComplete="name"
      autoCapitalize="words"
    />
  );
}
