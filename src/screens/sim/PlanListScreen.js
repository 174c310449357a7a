import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CompareSheet } from './CompareSheet.js';
import { CompareTray } from './CompareTray.js';
import { isPlanAvailable } from './plan-facts.js';
import { PlanCard } from './PlanCard.js';
import { SimStateTag } from './SimStateTag.js';
import { MAX_COMPARED_PLANS } from '../../../domain/plans.js';
import { ChipSelect } from '../../components/Chip.js';
import { MenuCard, MenuRow } from '../../components/MenuRow.js';
import { PagedList } from '../../components/PagedList.js';
import { FixedScreen } from '../../components/Screen.js';
import { TitleBand } from '../../components/TitleBand.js';
import { useConfig } from '../../queries/config.js';
import { useCarriers, useLatestSimApplication, usePlans } from '../../queries/sim.js';
import { showToast } from '../../utils/toast.js';
import { useDisclosure } from '../../utils/use-disclosure.js';

export function PlanListScreen({ navigation }) {
  const { t } = useTranslation();
  const [carrierId, setCarrierId] = useState(null);
  const [comparedPlans, setComparedPlans] = useState([]);
  const compareSheet = useDisclosure();
  const plansQuery = usePlans(carrierId);
  const carriers = useCarriers().data ?? [];
  const config = useConfig().data;
  const application = useLatestSimApplication().data;

  const isCompared = (plan) => comparedPlans.some(({ id }) => id === plan.id);

  function toggleCompared(plan) {
    if (isCompared(plan)) setComparedPlans(comparedPlans.filter(({ id }) => id !== plan.id));
    else if (comparedPlans.length < MAX_COMPARED_PLANS) setComparedPlans([...comparedPlans, plan]);
    else showToast('error', t('sim.compare.limit', { max: MAX_COMPARED_PLANS }));
  }

  function choosePlan(plan) {
    compareSheet.close();
    navigation.navigate('SimApplication', { planId: plan.id });
  }

  const carrierOptions = [
    { value: null, label: t('sim.plans.allCarriers') },
    ...carriers.map(({ id, name }) => ({ value: id, label: name })),
  ];

  return (
    <FixedScreen isRoot>
      <PagedList
        query={plansQuery}
        header={
          <TitleBand title={t('sim.plans.title')} subtitle={t('sim.plans.subtitle')}>
            <ChipSelect options={carrierOptions} value={carrierId} onChange={setCarrierId} />
          </TitleBand>
        }
        intro={
          application && (
            <MenuCard>
              <MenuRow
                icon="ticket-outline"
                label={t('sim.status.title')}
                accessory={<SimStateTag state={application.state} />}
                onPress={() => navigation.navigate('SimStatus')}
              />
            </MenuCard>
          )
        }
        empty={{
          icon: 'hardware-chip',
          title: t('sim.plans.emptyTitle'),
          message: t('common.checkLater'),
        }}
        renderItem={(plan) => (
          <PlanCard
            plan={plan}
            isAvailable={isPlanAvailable(plan, config)}
            isCompared={isCompared(plan)}
            onToggleCompared={() => toggleCompared(plan)}
            onChoose={() => choosePlan(plan)}
          />
        )}
      />
      {comparedPlans.length > 0 && (
        <CompareTray
          plans={comparedPlans}
          onClear={() => setComparedPlans([])}
          onCompare={compareSheet.open}
        />
      )}
      <CompareSheet
        disclosure={compareSheet}
        plans={comparedPlans}
        config={config}
        onChoose={choosePlan}
      />
    </FixedScreen>
  );
}
