import { useTranslation } from 'react-i18next';

import { LegalLinks } from './LegalLinks.js';
import { WelcomeHero } from './WelcomeHero.js';
import { Button } from '../../components/Button.js';
import { RootError } from '../../components/form/FormError.js';
import { TextField } from '../../components/form/TextField.js';
import { useRequestForm } from '../../components/form/use-request-form.js';
import { Column } from '../../components/Layout.js';
import { Screen } from '../../components/Screen.js';
import { Heading, Paragraph } from '../../components/Text.js';
import { useRequestCode } from '../../queries/account.js';
import { colors } from '../../styles/index.js';

export function WelcomeScreen({ navigation }) {
  const { t } = useTranslation();
  const requestCode = useRequestCode();
  // The server validates the address, which keeps the schema library out of start-up.
  const { control, submit, isSubmitting } = useRequestForm({
    defaultValues: { email: '' },
    async onSubmit({ email }) {
      await requestCode.mutateAsync(email);
      navigation.navigate('Code', { email: email.trim() });
    },
  });

  return (
    <Screen isRoot backgroundColor={colors.surface} header={<WelcomeHero />}>
      <Column gap="xxs">
        <Heading variant="heading">{t('auth.signInTitle')}</Heading>
        <Paragraph>{t('auth.signInMessage')}</Paragraph>
      </Column>
      <TextField
        control={control}
        name="email"
        label={t('auth.email')}
        icon="mail-outline"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <RootError control={control} />
      <Button label={t('auth.sendCode')} isLoading={isSubmitting} onPress={submit} />
      <LegalLinks />
    </Screen>
  );
}
