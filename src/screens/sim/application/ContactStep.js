import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ArrivalDateField } from './ArrivalDateField.js';
import { FormStepScreen } from './StepScreen.js';
import { useStepForm } from './use-step-form.js';
import { ARRIVAL_MAX_DAYS_AHEAD, contactSchema } from '../../../../domain/sim-application.js';
import { addRules, findMissingFields } from '../../../../domain/validation.js';
import { Card } from '../../../components/Card.js';
import { SegmentedField } from '../../../components/form/ChoiceFields.js';
import { TextField } from '../../../components/form/TextField.js';
import { Heading } from '../../../components/Text.js';

const stepSchema = addRules(contactSchema.extend({ isInKorea: z.boolean() }), (values) =>
  values.isInKorea ? [] : findMissingFields(values, ['arrivalDate']),
);

export function ContactStep({ flow }) {
  const { t } = useTranslation();
  const stepForm = useStepForm(stepSchema, flow);
  const { control } = stepForm;
  const [isInKorea, fulfilment] = useWatch({ control, name: ['isInKorea', 'fulfilment'] });

  return (
    <FormStepScreen flow={flow} stepForm={stepForm}>
      <Card>
        <TextField
          control={control}
          name="phoneContact"
          label={t('common.phone')}
          hint={t('sim.contact.phoneHint')}
          icon="call-outline"
          inputMode="tel"
          autoComplete="tel"
        />
      </Card>
      <Card>
        <Heading>{t('sim.contact.location')}</Heading>
        <SegmentedField
          control={control}
          name="isInKorea"
          label={t('sim.contact.location')}
          options={[
            { value: true, label: t('sim.contact.inKorea') },
            { value: false, label: t('sim.contact.abroad') },
          ]}
        />
        {(isInKorea === false || fulfilment === 'airport') && (
          <ArrivalDateField
            control={control}
            hint={t('sim.contact.arrivalHint', { max: ARRIVAL_MAX_DAYS_AHEAD })}
          />
        )}
      </Card>
    </FormStepScreen>
  );
}
