import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { WorkplacePinField } from './WorkplacePinField.js';
import { getSeoulDate } from '../../../domain/dates.js';
import { findJobViolations, JOB_TEXT_LIMITS, jobSchema } from '../../../domain/jobs.js';
import { addRules } from '../../../domain/validation.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { DateTimeField } from '../../components/form/DateTimeField.js';
import { DraftNote } from '../../components/form/DraftNote.js';
import { FormError } from '../../components/form/FormError.js';
import { SelectField } from '../../components/form/SelectField.js';
import { TextField } from '../../components/form/TextField.js';
import { useSchemaForm } from '../../components/form/use-schema-form.js';
import { QueryScreen } from '../../components/QueryState.js';
import { Screen } from '../../components/Screen.js';
import { TitleBand } from '../../components/TitleBand.js';
import { useConfig } from '../../queries/config.js';
import { useJob, useSaveJob } from '../../queries/jobs.js';
import { useFormatters } from '../../utils/format.js';
import { showToast } from '../../utils/toast.js';
import { useNow } from '../../utils/use-now.js';
import { useAreaOptions, useJobTypeOptions } from '../jobs/job-options.js';

const TYPED_FIELDS = [
  ...Object.keys(JOB_TEXT_LIMITS),
  'area',
  'jobType',
  'hourlyPayKrw',
  'slots',
  'closesAt',
];

function getDefaultValues(job) {
  const hasPin = job !== undefined && !job.isLocationApproximate;
  return {
    ...Object.fromEntries(TYPED_FIELDS.map((field) => [field, String(job?.[field] ?? '')])),
    lat: hasPin ? job.lat : null,
    lng: hasPin ? job.lng : null,
  };
}

function JobFields({ form, minimumWageKrw, today }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const getFieldProps = (name) => ({
    control: form.control,
    name,
    label: t(`jobs.fields.${name}`),
  });
  const payHint =
    minimumWageKrw && t('employer.minimumWage', { amount: formatMoney(minimumWageKrw) });

  return (
    <>
      <Card>
        <TextField {...getFieldProps('title')} />
        <SelectField {...getFieldProps('jobType')} options={useJobTypeOptions()} />
        <TextField
          {...getFieldProps('description')}
          multiline
          counterMax={JOB_TEXT_LIMITS.description}
        />
      </Card>
      <Card>
        <TextField {...getFieldProps('hourlyPayKrw')} inputMode="numeric" hint={payHint} />
        <TextField {...getFieldProps('schedule')} placeholder={t('employer.schedulePlaceholder')} />
        <TextField {...getFieldProps('slots')} inputMode="numeric" />
        <DateTimeField {...getFieldProps('closesAt')} startValue={today} min={today} />
      </Card>
      <Card>
        <TextField {...getFieldProps('workplace')} />
        <SelectField
          {...getFieldProps('area')}
          options={useAreaOptions()}
          searchLabel={t('jobs.filters.searchArea')}
        />
        <TextField {...getFieldProps('address')} autoComplete="street-address" />
        <WorkplacePinField form={form} />
      </Card>
    </>
  );
}

function JobForm({ job, title, submitLabel }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const saveJob = useSaveJob(job?.id);
  const minimumWageKrw = useConfig().data?.minimumWageKrw;
  const ruleContext = { now, minimumWageKrw, filledCount: job?.filledCount };

  const { form, control, submit, isSubmitting, discardDraft } = useSchemaForm({
    schema: addRules(jobSchema, (input) => findJobViolations(input, ruleContext)),
    defaultValues: getDefaultValues(job),
    draftKey: `job/${job?.id ?? 'new'}`,
    async onSubmit(input) {
      await saveJob.mutateAsync(input);
      showToast('success', t('common.saved'));
      navigation.popTo('MyJobs');
    },
  });

  return (
    <Screen
      header={<TitleBand title={title} subtitle={t('employer.formSubtitle')} />}
      footer={
        <>
          <FormError control={control} />
          <Button requiresNetwork label={submitLabel} isLoading={isSubmitting} onPress={submit} />
        </>
      }
    >
      <DraftNote onDiscard={discardDraft} />
      <JobFields form={form} minimumWageKrw={minimumWageKrw} today={getSeoulDate(now)} />
    </Screen>
  );
}

export function NewJobScreen() {
  const { t } = useTranslation();
  return <JobForm title={t('employer.create')} submitLabel={t('employer.publish')} />;
}

export function EditJobScreen({ route }) {
  const { t } = useTranslation();
  return (
    <QueryScreen query={useJob(route.params.jobId)} title={t('employer.edit')}>
      {(job) => <JobForm job={job} title={t('employer.edit')} submitLabel={t('common.save')} />}
    </QueryScreen>
  );
}
