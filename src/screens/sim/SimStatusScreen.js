import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { convertApplicationToDraft } from './application/draft.js';
import { ApplicationRecord } from './ApplicationRecord.js';
import { DeliveryTicket } from './DeliveryTicket.js';
import { PickupTicket } from './PickupTicket.js';
import { canUserCancel, getTrackerStates } from '../../../domain/sim-states.js';
import { Button, TextButton } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { ConfirmSheet } from '../../components/ConfirmSheet.js';
import { EmptyState } from '../../components/EmptyState.js';
import { PremiumCard } from '../../components/Premium.js';
import { QueryScreen, RefreshErrorNote } from '../../components/QueryState.js';
import { Screen } from '../../components/Screen.js';
import { Stepper } from '../../components/Stepper.js';
import { Heading, Paragraph } from '../../components/Text.js';
import { TitleBand } from '../../components/TitleBand.js';
import { useAccount } from '../../contexts/auth.js';
import { useSimDraft } from '../../contexts/sim-draft.js';
import { useCancelSimApplication, useLatestSimApplication } from '../../queries/sim.js';
import { colors, tones } from '../../styles/index.js';
import { openTabRoot } from '../../utils/navigation.js';
import { useDisclosure } from '../../utils/use-disclosure.js';
import { SupportCard } from '../my/SupportCard.js';

function StatusHeader({ application: { state, fulfilment } }) {
  const { t } = useTranslation();
  const states = getTrackerStates(fulfilment);
  return (
    <TitleBand title={t(`sim.status.titles.${state}`)} subtitle={t(`sim.status.messages.${state}`)}>
      {states.includes(state) && (
        <Stepper
          labels={states.map((trackerState) => t(`sim.states.${trackerState}`))}
          currentIndex={state === 'activated' ? states.length : states.indexOf(state)}
        />
      )}
    </TitleBand>
  );
}

function ReapplyCard({ application }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const draft = useSimDraft();

  function applyAgain(openNextScreen) {
    draft.updateValues(convertApplicationToDraft(application));
    openNextScreen();
  }

  const openSamePlan = () => navigation.navigate('SimApplication', { planId: application.planId });
  const openPlanList = () => openTabRoot(navigation, 'sim');

  return (
    <Card>
      {application.reason && (
        <>
          <Heading>{t('sim.status.reason')}</Heading>
          <Paragraph selectable>{application.reason}</Paragraph>
        </>
      )}
      <Button label={t('sim.status.applyAgain')} onPress={() => applyAgain(openSamePlan)} />
      <Button
        tone={tones.accent}
        label={t('sim.status.otherPlan')}
        onPress={() => applyAgain(openPlanList)}
      />
    </Card>
  );
}

function SimStatus({ application, query }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useAccount();
  const cancelSheet = useDisclosure();
  const cancelApplication = useCancelSimApplication(application.id);
  const { state, fulfilment } = application;
  const isUnderWay = getTrackerStates(fulfilment).includes(state) && state !== 'activated';
  const FulfilmentTicket = fulfilment === 'delivery' ? DeliveryTicket : PickupTicket;

  return (
    <Screen header={<StatusHeader application={application} />}>
      <RefreshErrorNote query={query} />
      {isUnderWay && <FulfilmentTicket application={application} />}
      {isUnderWay && !user.isPremium && (
        <PremiumCard title={t('premium.pendingTitle')} message={t('premium.pendingMessage')} />
      )}
      {state === 'activated' && (
        <PremiumCard
          title={t('premium.grantedTitle')}
          message={t('premium.benefit')}
          action={{ label: t('jobs.browse'), onPress: () => openTabRoot(navigation, 'jobs') }}
        />
      )}
      {['rejected', 'cancelled'].includes(state) && <ReapplyCard application={application} />}
      <ApplicationRecord application={application} />
      <SupportCard />
      {canUserCancel(application) && (
        <TextButton
          color={colors.danger}
          label={t('sim.status.cancel')}
          onPress={cancelSheet.open}
        />
      )}
      <ConfirmSheet
        disclosure={cancelSheet}
        title={t('sim.status.cancelTitle')}
        message={t('sim.status.cancelMessage')}
        confirmLabel={t('sim.status.cancel')}
        mutation={cancelApplication}
      />
    </Screen>
  );
}

function NoApplication() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen header={<TitleBand title={t('sim.status.title')} />}>
      <EmptyState
        icon="hardware-chip"
        title={t('sim.status.emptyTitle')}
        message={t('premium.explanation')}
        action={{ label: t('sim.plans.open'), onPress: () => openTabRoot(navigation, 'sim') }}
      />
    </Screen>
  );
}

export function SimStatusScreen() {
  const { t } = useTranslation();
  const query = useLatestSimApplication();
  return (
    <QueryScreen query={query} title={t('sim.status.title')}>
      {(application) =>
        application ? <SimStatus application={application} query={query} /> : <NoApplication />
      }
    </QueryScreen>
  );
}
