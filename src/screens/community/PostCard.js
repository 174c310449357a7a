import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PostPrice } from './PostPrice.js';
import { Card } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { Column, Row } from '../../components/Layout.js';
import { Photo } from '../../components/Photo.js';
import { Tag } from '../../components/Tag.js';
import { MutedText, Text } from '../../components/Text.js';
import { TranslationTag } from '../../components/Translation.js';
import { useRecordTranslation } from '../../queries/translations.js';
import { tones } from '../../styles/index.js';
import { joinDetails, useFormatters } from '../../utils/format.js';

export function PostCard({ post }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatAge } = useFormatters();
  const translation = useRecordTranslation('post', post);
  const [photoUrl] = post.photoUrls;

  return (
    <Card onPress={() => navigate('PostDetail', { postId: post.id })}>
      <Row gap="md" align="flex-start">
        <Column grow gap="xs">
          <Text variant="strong" numberOfLines={2}>
            {translation.text.title}
          </Text>
          <MutedText numberOfLines={2}>{translation.text.body}</MutedText>
          <PostPrice post={post} variant="strong" />
        </Column>
        {photoUrl && <Photo isThumbnail url={photoUrl} style={styles.thumbnail} />}
      </Row>
      <Row align="flex-end">
        <Row grow wrap justify="space-between" style={styles.metadata}>
          <MutedText variant="caption">
            {joinDetails(post.authorName, formatAge(post.createdAt))}
          </MutedText>
          {post.hidden && <Tag tone={tones.warning} label={t('moderation.underReview')} />}
          <TranslationTag translation={translation} />
        </Row>
        <Row
          gap="xs"
          style={styles.metadata}
          role="img"
          aria-label={t('comments.count', { count: post.commentCount })}
        >
          <Icon name="chatbubble-outline" size={15} />
          <MutedText>{post.commentCount}</MutedText>
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 84, height: 84 },
  metadata: { minHeight: 24 },
});
