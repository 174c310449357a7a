import { useTranslation } from 'react-i18next';

import { profileSchema } from '../../../domain/account.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { FactLine } from '../../components/Facts.js';
import { RootError } from '../../components/form/FormError.js';
import { useSchemaForm } from '../../components/form/use-schema-form.js';
import { Screen } from '../../components/Screen.js';
import { TitleBand } from '../../components/TitleBand.js';
import { useAccount } from '../../contexts/auth.js';
import { useUpdateProfile } from '../../queries/account.js';
import { useFormatters } from '../../utils/format.js';
import { showToast } from '../../utils/toast.js';
import { DisplayNameField } from '../auth/DisplayNameField.js';

export function EditProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { formatTimestamp } = useFormatters();
  const updateProfile = useUpdateProfile();
  const { control, submit, isSubmitting } = useSchemaForm({
    schema: profileSchema.pick({ displayName: true }),
    defaultValues: { displayName: user.displayName ?? '' },
    async onSubmit(changes) {
      await updateProfile.mutateAsync(changes);
      showToast('success', t('common.saved'));
      navigation.goBack();
    },
  });

  return (
    <Screen
      header={<TitleBand title={t('profile.edit')} />}
      footer={
        <>
          <RootError control={control} />
          <Button
            requiresNetwork
            label={t('common.save')}
            isLoading={isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      <Card>
        <DisplayNameField control={control} />
      </Card>
      <Card>
        <FactLine label={t('auth.email')} value={user.email} />
        <FactLine label={t('profile.role')} value={t(`profile.roles.${user.role}`)} />
        <FactLine label={t('profile.joined')} value={formatTimestamp(user.createdAt, 'year')} />
      </Card>
    </Screen>
  );
}
