import { useTranslation } from 'react-i18next';

import { BOARDS } from '../../../domain/posts.js';

const BOARD_ICONS = { lodging: 'home-outline', trade: 'pricetag-outline', life: 'bulb-outline' };

export function useBoardOptions() {
  const { t } = useTranslation();
  return BOARDS.map((board) => ({
    value: board,
    icon: BOARD_ICONS[board],
    label: t(`community.boards.${board}`),
  }));
}
