import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  APPLICATION_MESSAGE_MAX_LENGTH,
  jobApplicationSchema,
} from '../../../domain/job-applications.js';
import { formatPhone } from '../../../domain/phone.js';
import { Button } from '../../components/Button.js';
import { SwitchField } from '../../components/form/ChoiceFields.js';
import { RootError } from '../../components/form/FormError.js';
import { TextField } from '../../components/form/TextField.js';
import { useSchemaForm } from '../../components/form/use-schema-form.js';
import { PremiumTag } from '../../components/Premium.js';
import { Sheet } from '../../components/Sheet.js';
import { useAccount } from '../../contexts/auth.js';
import { useApplyToJob } from '../../queries/applications.js';
import { useLatestSimApplication } from '../../queries/sim.js';
import { showToast } from '../../utils/toast.js';

const formSchema = z.preprocess(
  (values) => ({ ...values, phone: values.sharePhone ? values.phone : null }),
  jobApplicationSchema,
);

export function ApplySheet({ disclosure, job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useAccount();
  const applyToJob = useApplyToJob(job.id);
  const simApplication = useLatestSimApplication().data;

  const { form, control, submit, isSubmitting } = useSchemaForm({
    schema: formSchema,
    defaultValues: { message: '', sharePhone: false, phone: '' },
    draftKey: `application/${job.id}`,
    async onSubmit(input) {
      await applyToJob.mutateAsync(input);
      disclosure.close();
      showToast('success', t('apply.sent'));
      navigation.navigate('Applications');
    },
  });
  const isPhoneShared = useWatch({ control, name: 'sharePhone' });

  function prefillPhone() {
    if (!simApplication || form.getValues('phone')) return;
    const { state, simNumber, phoneContact } = simApplication;
    form.setValue('phone', formatPhone(state === 'activated' ? simNumber : phoneContact));
  }

  return (
    <Sheet
      disclosure={disclosure}
      title={t('apply.title', { workplace: job.workplace })}
      subtitle={job.status === 'full' && user.isPremium && t('apply.premiumSubtitle')}
    >
      <TextField
        multiline
        control={control}
        name="message"
        label={t('apply.message')}
        placeholder={t('apply.messagePlaceholder')}
        counterMax={APPLICATION_MESSAGE_MAX_LENGTH}
      />
      <SwitchField
        control={control}
        name="sharePhone"
        icon="call-outline"
        label={t('apply.sharePhone')}
        detail={t('apply.sharePhoneDetail')}
        onChange={prefillPhone}
      />
      {isPhoneShared && (
        <TextField
          control={control}
          name="phone"
          label={t('common.phone')}
          inputMode="tel"
          autoComplete="tel"
        />
      )}
      <RootError control={control} />
      <Button
        requiresNetwork
        label={t('apply.action')}
        accessory={user.isPremium && <PremiumTag />}
        isLoading={isSubmitting}
        onPress={submit}
      />
    </Sheet>
  );
}
