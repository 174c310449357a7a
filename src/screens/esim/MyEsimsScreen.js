import { useTranslation } from 'react-i18next';

import { EsimCard } from './EsimCard.js';
import { Chip } from '../../components/Chip.js';
import { PagedList } from '../../components/PagedList.js';
import { FixedScreen } from '../../components/Screen.js';
import { TitleBand } from '../../components/TitleBand.js';
import { useEsimOrders } from '../../queries/esim.js';
import { openTabRoot } from '../../utils/navigation.js';

export function MyEsimsScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useEsimOrders();
  const refreshButton = (
    <Chip
      icon="refresh"
      label={t('common.refresh')}
      isActive={query.isFetching}
      onPress={() => query.refetch()}
    />
  );

  return (
    <FixedScreen>
      <PagedList
        query={query}
        header={<TitleBand title={t('esim.mine')} action={refreshButton} />}
        empty={{
          icon: 'airplane',
          title: t('esim.emptyTitle'),
          message: t('esim.emptyMessage'),
          action: { label: t('esim.openShop'), onPress: () => openTabRoot(navigation, 'esim') },
        }}
        renderItem={(order) => <EsimCard order={order} />}
      />
    </FixedScreen>
  );
}
