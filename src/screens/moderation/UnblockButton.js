import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button.js';
import { useUnblockUser } from '../../queries/moderation.js';
import { tones } from '../../styles/index.js';

export function UnblockButton({ userId }) {
  const { t } = useTranslation();
  const unblock = useUnblockUser(userId);
  return (
    <Button
      isCompact
      requiresNetwork
      tone={tones.accent}
      label={t('moderation.unblock')}
      isLoading={unblock.isPending}
      onPress={() => unblock.mutate()}
    />
  );
}
