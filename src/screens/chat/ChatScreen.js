import { useTranslation } from 'react-i18next';

import { ChatHeader } from './ChatHeader.js';
import { MESSAGE_MAX_LENGTH } from '../../../domain/chat.js';
import { IconButton } from '../../components/Button.js';
import { Composer } from '../../components/Composer.js';
import { Note, PermissionNote } from '../../components/Note.js';
import { QueryScreen } from '../../components/QueryState.js';
import { FixedScreen } from '../../components/Screen.js';
import { useChat, useSendMessage } from '../../queries/chats.js';
import { useModuleQuery } from '../../queries/modules.js';
import { sizes, tones } from '../../styles/index.js';
import { usePhotoPicker } from '../../utils/use-photo-picker.js';
import { LAZY_MODULES } from '../lazy-modules.js';
import { UnblockButton } from '../moderation/UnblockButton.js';

function MessageComposer({ channelId }) {
  const { t } = useTranslation();
  const sendMessage = useSendMessage(channelId);
  const photoPicker = usePhotoPicker();

  async function sendPhoto() {
    const [photoUri] = await photoPicker.pickPhotoUris(1);
    if (photoUri) sendMessage.mutate({ photoUri });
  }

  return (
    <>
      {photoPicker.isDenied && <PermissionNote message={t('permissions.photosDenied')} />}
      <Composer
        draftKey={`message/${channelId}`}
        label={t('chat.write')}
        maxLength={MESSAGE_MAX_LENGTH}
        leading={
          <IconButton
            icon="image-outline"
            size={sizes.touchTarget}
            label={t('chat.sendPhoto')}
            onPress={sendPhoto}
          />
        }
        onSend={(text) => sendMessage.mutateAsync({ text })}
      />
    </>
  );
}

function ClosedChatFooter({ chat }) {
  const { t } = useTranslation();
  return (
    <>
      <Note icon="lock-closed-outline" tone={tones.neutral}>
        {t('chat.closed')}
      </Note>
      {chat.isBlockedByMe && <UnblockButton userId={chat.peer.id} />}
    </>
  );
}

function ChatThread({ chat }) {
  const { t } = useTranslation();
  const footer = chat.isClosed ? (
    <ClosedChatFooter chat={chat} />
  ) : (
    <MessageComposer channelId={chat.id} />
  );
  return (
    <QueryScreen query={useModuleQuery(LAZY_MODULES.chat)} title={t('chat.title')}>
      {({ MessageList }) => (
        <FixedScreen footer={footer}>
          <ChatHeader chat={chat} />
          <MessageList chat={chat} />
        </FixedScreen>
      )}
    </QueryScreen>
  );
}

export function ChatScreen({ route }) {
  const { t } = useTranslation();
  return (
    <QueryScreen query={useChat(route.params.channelId)} title={t('chat.title')}>
      {(chat) => <ChatThread key={chat.id} chat={chat} />}
    </QueryScreen>
  );
}
