import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactStep } from './ContactStep.js';
import { FulfilmentStep } from './FulfilmentStep.js';
import { IdentityStep } from './IdentityStep.js';
import { ReviewStep } from './ReviewStep.js';
import { useBackInterception } from './use-back-interception.js';
import { UNFINISHED_SIM_STATES } from '../../../../domain/sim-states.js';
import { EmptyState } from '../../../components/EmptyState.js';
import { QueryScreen } from '../../../components/QueryState.js';
import { Screen } from '../../../components/Screen.js';
import { TitleBand } from '../../../components/TitleBand.js';
import { useConfig } from '../../../queries/config.js';
import { useLatestSimApplication, usePlan, useSubmitSimApplication } from '../../../queries/sim.js';
import { openTabRoot } from '../../../utils/navigation.js';
import { isPlanAvailable } from '../plan-facts.js';

const STEP_COMPONENTS = [IdentityStep, ContactStep, FulfilmentStep, ReviewStep];

function ApplicationFlow({ plan, submission }) {
  const [{ stepIndex, requestError }, setStep] = useState({ stepIndex: 0 });
  const goToStep = (nextIndex, error) => setStep({ stepIndex: nextIndex, requestError: error });
  useBackInterception(stepIndex > 0, () => goToStep(stepIndex - 1));

  const StepComponent = STEP_COMPONENTS[stepIndex];
  return <StepComponent flow={{ plan, submission, stepIndex, requestError, goToStep }} />;
}

/** Returns the props of an EmptyState that says why the user cannot apply, or null. */
function useApplicationBlocker(plan) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const config = useConfig().data;
  const application = useLatestSimApplication().data;

  if (UNFINISHED_SIM_STATES.includes(application?.state)) {
    return {
      title: t('sim.inProgressTitle'),
      message: t('sim.inProgressMessage'),
      action: { label: t('sim.status.open'), onPress: () => navigation.popTo('SimStatus') },
    };
  }
  if (plan && !isPlanAvailable(plan, config)) {
    return {
      title: t('sim.plans.unavailable'),
      message: t('sim.plans.unavailableMessage'),
      action: { label: t('sim.plans.open'), onPress: () => openTabRoot(navigation, 'sim') },
    };
  }
  return null;
}

export function SimApplicationScreen({ route }) {
  const { t } = useTranslation();
  const planQuery = usePlan(route.params.planId);
  const submission = useSubmitSimApplication();
  const blocker = useApplicationBlocker(planQuery.data);

  // While the user's own submission runs, a refetch already finds it as an unfinished application.
  if (blocker && !submission.isPending && !submission.isSuccess) {
    return (
      <Screen header={<TitleBand title={t('sim.applicationTitle')} />}>
        <EmptyState icon="hardware-chip" {...blocker} />
      </Screen>
    );
  }
  return (
    <QueryScreen query={planQuery} title={t('sim.applicationTitle')}>
      {(plan) => <ApplicationFlow plan={plan} submission={submission} />}
    </QueryScreen>
  );
}
