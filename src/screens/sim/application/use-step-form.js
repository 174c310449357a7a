import { useEffect, useEffectEvent } from 'react';
import { z } from 'zod';

import { selectApplicableValues } from './draft.js';
import { findSimViolations } from '../../../../domain/sim-application.js';
import { addRules } from '../../../../domain/validation.js';
import { useSchemaForm } from '../../../components/form/use-schema-form.js';
import { useSimDraft } from '../../../contexts/sim-draft.js';

/**
 * The form of one step. It starts from the draft and writes every change back to it.
 * `flow` comes from SimApplicationScreen.
 */
export function useStepForm(schema, flow) {
  const draft = useSimDraft();
  const findViolations = (values) =>
    findSimViolations(values, { plan: flow.plan, now: new Date() });

  const stepForm = useSchemaForm({
    schema: z.preprocess(selectApplicableValues, addRules(schema, findViolations)),
    defaultValues: draft.getValues(),
    onSubmit: () => flow.goToStep(flow.stepIndex + 1),
  });
  const { subscribe } = stepForm.form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => draft.updateValues(values),
      }),
    [subscribe, draft],
  );

  const showError = useEffectEvent(stepForm.showRequestError);
  useEffect(() => {
    if (flow.requestError) showError(flow.requestError);
  }, [flow.requestError]);

  return stepForm;
}
