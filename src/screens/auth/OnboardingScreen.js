import { useTranslation } from 'react-i18next';

import { DisplayNameField } from './DisplayNameField.js';
import { LegalLinks } from './LegalLinks.js';
import { profileSchema, SELECTABLE_ROLES } from '../../../domain/account.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { RadioCardsField } from '../../components/form/ChoiceFields.js';
import { PressableField } from '../../components/form/FieldFrame.js';
import { FormError } from '../../components/form/FormError.js';
import { useSchemaForm } from '../../components/form/use-schema-form.js';
import { LanguageSheet } from '../../components/LanguageSheet.js';
import { Hint } from '../../components/Note.js';
import { Screen } from '../../components/Screen.js';
import { Heading } from '../../components/Text.js';
import { TitleBand } from '../../components/TitleBand.js';
import { LANGUAGE_DETAILS } from '../../locales/index.js';
import { useSignOut, useUpdateProfile } from '../../queries/account.js';
import { useDisclosure } from '../../utils/use-disclosure.js';

const ROLE_ICONS = { member: 'person', employer: 'storefront' };

export function OnboardingScreen() {
  const { t, i18n } = useTranslation();
  const languageSheet = useDisclosure();
  const updateProfile = useUpdateProfile();
  const signOut = useSignOut();
  const { control, submit, isSubmitting } = useSchemaForm({
    schema: profileSchema.omit({ language: true }),
    defaultValues: { role: '', displayName: '' },
    draftKey: 'onboarding',
    onSubmit: (values) => updateProfile.mutateAsync({ ...values, language: i18n.language }),
  });

  const roleOptions = SELECTABLE_ROLES.map((role) => ({
    value: role,
    icon: ROLE_ICONS[role],
    label: t(`profile.roles.${role}`),
    detail: t(`onboarding.roleDetails.${role}`),
  }));

  return (
    <Screen
      onBack={() => signOut.mutate()}
      header={<TitleBand title={t('onboarding.title')} subtitle={t('onboarding.subtitle')} />}
      footer={
        <>
          <FormError control={control} />
          <Button
            requiresNetwork
            label={t('onboarding.start')}
            isLoading={isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      <Card>
        <PressableField
          icon="chevron-down"
          label={t('language.title')}
          text={LANGUAGE_DETAILS[i18n.language].nativeName}
          onPress={languageSheet.open}
        />
        <DisplayNameField control={control} />
      </Card>
      <Heading>{t('onboarding.roleTitle')}</Heading>
      <RadioCardsField control={control} name="role" options={roleOptions} />
      <Hint>{t('profile.roleIsPermanent')}</Hint>
      <LegalLinks />
      <LanguageSheet disclosure={languageSheet} />
    </Screen>
  );
}
