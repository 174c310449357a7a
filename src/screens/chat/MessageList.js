import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GiftedChat } from 'react-native-gifted-chat';

import { MessageBubble } from './MessageBubble.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Column, Row } from '../../components/Layout.js';
import { NextPageButton, useEndReachedHandler } from '../../components/NextPage.js';
import { QueryPlaceholder } from '../../components/QueryState.js';
import { Tag } from '../../components/Tag.js';
import { useAccount } from '../../contexts/auth.js';
import { useMessages, useUnsentMessages } from '../../queries/chats.js';
import { useChannelPresence } from '../../queries/realtime.js';
import { spacing } from '../../styles/index.js';
import { useFormatters } from '../../utils/format.js';

// The surrounding screen already avoids the keyboard and holds the composer.
const KEYBOARD_PROPS = { enabled: false };
const renderNothing = () => null;

function getDeliveryStatus(message, peerReadSeq) {
  if (message.errorMessage) return 'failed';
  if (!message.seq) return 'sending';
  return message.seq <= peerReadSeq ? 'read' : 'sent';
}

function DaySeparator({ createdAt }) {
  const { formatTimestamp } = useFormatters();
  return (
    <Row justify="center" style={styles.padded}>
      <Tag label={formatTimestamp(createdAt, 'weekday')} />
    </Row>
  );
}

export function MessageList({ chat }) {
  const { t } = useTranslation();
  const userId = useAccount().user.id;
  const listRef = useRef(null);
  const query = useMessages(chat.id);
  const handleEndReached = useEndReachedHandler(query);
  const storedMessages = query.data ?? [];
  const queuedMessages = useUnsentMessages(chat.id);
  const lastQueuedClientId = queuedMessages.at(-1)?.clientId;
  useChannelPresence(chat.id, storedMessages.find(({ senderId }) => senderId !== userId)?.seq);

  useEffect(() => {
    if (lastQueuedClientId) listRef.current?.scrollToOffset({ offset: 0 });
  }, [lastQueuedClientId]);

  // A message whose acknowledgement was lost is both stored and still queued.
  const unsentMessages = queuedMessages
    .filter(({ clientId }) => !storedMessages.some((stored) => stored.clientId === clientId))
    .map((entry) => ({ ...entry, senderId: userId }))
    .reverse();

  const rows = [...unsentMessages, ...storedMessages].map((message) => ({
    _id: `${message.senderId}/${message.clientId}`,
    createdAt: message.createdAt,
    user: { _id: message.senderId },
    message,
    status: message.senderId === userId ? getDeliveryStatus(message, chat.peerReadSeq) : null,
  }));

  if (rows.length === 0) {
    return (
      <Column grow style={[styles.padded, styles.placeholder]}>
        {query.data ? (
          <EmptyState
            icon="chatbubbles"
            title={t('chat.noMessages')}
            message={t('chat.subtitle')}
          />
        ) : (
          <QueryPlaceholder query={query} />
        )}
      </Column>
    );
  }
  return (
    <GiftedChat
      disableKeyboardProvider
      keyboardAvoidingViewProps={KEYBOARD_PROPS}
      colorScheme="light"
      isDayAnimationEnabled={false}
      messagesContainerRef={listRef}
      messages={rows}
      user={{ _id: userId }}
      renderInputToolbar={renderNothing}
      renderDay={({ createdAt }) => <DaySeparator createdAt={createdAt} />}
      renderMessage={({ currentMessage: { message, status } }) => (
        <MessageBubble message={message} status={status} />
      )}
      listProps={{
        tabIndex: 0,
        onEndReached: handleEndReached,
        ListFooterComponent: <NextPageButton query={query} />,
      }}
    />
  );
}

const styles = StyleSheet.create({
  padded: { padding: spacing.lg },
  placeholder: { overflow: 'hidden' },
});
