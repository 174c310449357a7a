import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ConsentField } from './ConsentField.js';
import { ScanPanel } from './ScanPanel.js';
import { FormStepScreen } from './StepScreen.js';
import { useBackInterception } from './use-back-interception.js';
import { useCameraAccess } from './use-camera-access.js';
import { useCardScan } from './use-card-scan.js';
import { useStepForm } from './use-step-form.js';
import { COUNTRY_CODES } from '../../../../domain/countries.js';
import { getSeoulDate } from '../../../../domain/dates.js';
import {
  getBirthDateFromCardNumber,
  ID_TYPES,
  normalizeIdNumber,
} from '../../../../domain/identity.js';
import { identitySchema } from '../../../../domain/sim-application.js';
import { Card } from '../../../components/Card.js';
import { SegmentedField } from '../../../components/form/ChoiceFields.js';
import { DateTimeField } from '../../../components/form/DateTimeField.js';
import { SelectField } from '../../../components/form/SelectField.js';
import { TextField } from '../../../components/form/TextField.js';
import { Divider } from '../../../components/Layout.js';
import { Hint, Note } from '../../../components/Note.js';
import { getCountrySearchTerms } from '../../../utils/countries.js';
import { useFormatters } from '../../../utils/format.js';
import { useNow } from '../../../utils/use-now.js';

const ID_TYPE_ICONS = { residence_card: 'id-card-outline', passport: 'book-outline' };
const BIRTH_DATE_PICKER_START = '2000-01-01';

function useCountryOptions() {
  const { i18n } = useTranslation();
  const { formatCountry } = useFormatters();
  return useMemo(() => {
    const collator = new Intl.Collator(i18n.language);
    return COUNTRY_CODES.map((code) => ({
      value: code,
      label: formatCountry(code),
      searchTerms: getCountrySearchTerms(code),
    })).sort((a, b) => collator.compare(a.label, b.label));
  }, [formatCountry, i18n.language]);
}

function IdentityFields({ form, idType }) {
  const { t } = useTranslation();
  const { control } = form;
  const today = getSeoulDate(useNow());
  const countryOptions = useCountryOptions();
  const isCard = idType === 'residence_card';

  function fillBirthDate(idNumber) {
    const birthDate = getBirthDateFromCardNumber(normalizeIdNumber(idNumber));
    if (birthDate && !form.getValues('birthDate')) {
      form.setValue('birthDate', birthDate, { shouldValidate: true });
    }
  }

  return (
    <>
      <TextField
        control={control}
        name="fullName"
        wrapsText
        label={t('sim.identity.fullName')}
        hint={t('sim.identity.fullNameHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="idNumber"
        label={t(`sim.identity.numberLabels.${idType}`)}
        placeholder={isCard ? '000000-0000000' : undefined}
        inputMode={isCard ? 'numeric' : 'text'}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        onChangeText={fillBirthDate}
      />
      <SelectField
        control={control}
        name="nationality"
        label={t('sim.identity.nationality')}
        searchLabel={t('common.searchCountry')}
        options={countryOptions}
      />
      <DateTimeField
        control={control}
        name="birthDate"
        label={t('sim.identity.birthDate')}
        startValue={BIRTH_DATE_PICKER_START}
        max={today}
      />
    </>
  );
}

export function IdentityStep({ flow }) {
  const { t } = useTranslation();
  const stepForm = useStepForm(identitySchema, flow);
  const { form, control } = stepForm;
  const idType = useWatch({ control, name: 'idType' });
  const { scanCard, scanPhoto } = useCardScan(form);
  const camera = useCameraAccess();
  useBackInterception(camera.isOpen, camera.close);

  function checkConsent() {
    const hasConsented = form.getValues('consent');
    if (!hasConsented) form.setError('consent', { message: t('validation.consent') });
    return hasConsented;
  }

  function handleCapture(photoUri) {
    camera.close();
    scanPhoto(photoUri);
  }

  if (camera.isOpen) return <camera.CardCamera onCapture={handleCapture} />;
  return (
    <FormStepScreen flow={flow} stepForm={stepForm}>
      <SegmentedField
        control={control}
        name="idType"
        label={t('sim.steps.identity')}
        options={ID_TYPES.map((value) => ({
          value,
          icon: ID_TYPE_ICONS[value],
          label: t(`sim.idTypes.${value}`),
        }))}
      />
      {idType === 'passport' && !flow.plan.passportOk ? (
        <Note>{t('sim.identity.passportNotAccepted')}</Note>
      ) : (
        <Card>
          <ConsentField control={control} onChange={() => form.clearErrors('consent')} />
          <Divider />
          {idType === 'residence_card' && (
            <ScanPanel
              camera={camera}
              scanCard={scanCard}
              checkConsent={checkConsent}
              onPhoto={scanPhoto}
            />
          )}
          <IdentityFields form={form} idType={idType} />
        </Card>
      )}
      <Hint icon="lock-closed-outline">{t('sim.identity.privacy')}</Hint>
    </FormStepScreen>
  );
}
