import { useTranslation } from 'react-i18next';

import { JobCaption } from './JobCaption.js';
import { Avatar } from '../../components/Avatar.js';
import { Card } from '../../components/Card.js';
import { Column, Row } from '../../components/Layout.js';
import { PagedList } from '../../components/PagedList.js';
import { FixedScreen } from '../../components/Screen.js';
import { CountBadge } from '../../components/Tag.js';
import { MutedText, Paragraph, Text } from '../../components/Text.js';
import { TitleBand } from '../../components/TitleBand.js';
import { useChats } from '../../queries/chats.js';
import { useRecordTranslation } from '../../queries/translations.js';
import { useFormatters } from '../../utils/format.js';

function MessagePreview({ message }) {
  const { t } = useTranslation();
  const { text } = useRecordTranslation('message', message).text;
  return <Paragraph numberOfLines={1}>{text ?? t('photos.photo')}</Paragraph>;
}

function ChatCard({ chat: { peer, job, lastMessage, unreadCount }, onPress }) {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  return (
    <Card onPress={onPress}>
      <Row gap="md" align="flex-start">
        <Avatar name={peer?.displayName} />
        <Column grow gap="xxs">
          <Row justify="space-between">
            <Text variant="strong" numberOfLines={1}>
              {peer?.displayName ?? t('chat.deletedUser')}
            </Text>
            {lastMessage && (
              <MutedText variant="caption">{formatAge(lastMessage.createdAt)}</MutedText>
            )}
          </Row>
          {job && <JobCaption job={job} />}
          <Row justify="space-between">
            {lastMessage ? (
              <MessagePreview message={lastMessage} />
            ) : (
              <Paragraph>{t('chat.noMessages')}</Paragraph>
            )}
            {unreadCount > 0 && (
              <Row role="img" aria-label={t('chat.unread', { count: unreadCount })}>
                <CountBadge count={unreadCount} />
              </Row>
            )}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

export function ChatListScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <FixedScreen>
      <PagedList
        query={useChats()}
        header={<TitleBand title={t('chat.title')} subtitle={t('chat.subtitle')} />}
        empty={{
          icon: 'chatbubbles',
          title: t('chat.emptyTitle'),
          message: t('chat.emptyMessage'),
        }}
        renderItem={(chat) => (
          <ChatCard
            chat={chat}
            onPress={() => navigation.navigate('Chat', { channelId: chat.id })}
          />
        )}
      />
    </FixedScreen>
  );
}
