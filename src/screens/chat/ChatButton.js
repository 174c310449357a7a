import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button.js';
import { tones } from '../../styles/index.js';

export function ChatButton({ channelId }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <Button
      grow
      isCompact
      icon="chatbubble-outline"
      tone={tones.accent}
      label={t('chat.open')}
      onPress={() => navigate('Chat', { channelId })}
    />
  );
}
