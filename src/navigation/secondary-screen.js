import { useTranslation } from 'react-i18next';

import { QueryScreen } from '../components/QueryState.js';
import { useModuleQuery } from '../queries/modules.js';

export const SECONDARY_SCREENS_MODULE = {
  name: 'screens',
  load: () => import('../screens/secondary-screens.js'),
};

/** Returns a component that renders the export `exportName` of screens/secondary-screens.js. */
export function createSecondaryScreen(exportName) {
  return function SecondaryScreen(props) {
    const { t } = useTranslation();
    return (
      <QueryScreen query={useModuleQuery(SECONDARY_SCREENS_MODULE)} title={t('common.loading')}>
        {({ [exportName]: LoadedScreen }) => <LoadedScreen {...props} />}
      </QueryScreen>
    );
  };
}
