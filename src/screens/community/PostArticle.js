import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AuthorActions } from './AuthorActions.js';
import { PostGallery } from './PostGallery.js';
import { PostPrice } from './PostPrice.js';
import { Avatar } from '../../components/Avatar.js';
import { Summary } from '../../components/Facts.js';
import { Column, Divider } from '../../components/Layout.js';
import { Hint, Note } from '../../components/Note.js';
import { Heading, Paragraph } from '../../components/Text.js';
import { TranslationNote } from '../../components/Translation.js';
import { useAccount } from '../../contexts/auth.js';
import { useRecordTranslation } from '../../queries/translations.js';
import { radii, spacing, tones } from '../../styles/index.js';
import { joinDetails, useFormatters } from '../../utils/format.js';
import { ReportButton } from '../moderation/ReportButton.js';

export function PostArticle({ post }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAge } = useFormatters();
  const translation = useRecordTranslation('post', post);
  const isAuthor = useAccount().user.id === post.authorId;
  const author = { id: post.authorId, displayName: post.authorName };

  return (
    <Column style={styles.article}>
      <Summary
        leading={<Avatar name={post.authorName} />}
        title={post.authorName}
        detail={joinDetails(t(`community.boards.${post.board}`), formatAge(post.createdAt))}
        trailing={
          !isAuthor && (
            <ReportButton
              targetType="post"
              targetId={post.id}
              author={author}
              onFinished={navigation.goBack}
            />
          )
        }
      />
      {post.hidden && (
        <Note icon="eye-off-outline" tone={tones.warning}>
          {t('moderation.underReviewMessage')}
        </Note>
      )}
      <TranslationNote translation={translation} />
      <Heading selectable level={1} variant="heading">
        {translation.text.title}
      </Heading>
      <PostPrice post={post} variant="heading" />
      <Paragraph selectable variant="input" style={styles.body}>
        {translation.text.body}
      </Paragraph>
      <PostGallery urls={post.photoUrls} />
      {isAuthor && (
        <>
          <Hint icon="language">
            {t('community.writtenIn', { language: t(`language.names.${post.sourceLang}`) })}
          </Hint>
          <AuthorActions post={post} />
        </>
      )}
      <Divider />
      <Heading>{t('comments.count', { count: post.commentCount })}</Heading>
    </Column>
  );
}

const styles = StyleSheet.create({
  article: { paddingTop: radii.topBar + spacing.lg, paddingHorizontal: spacing.lg },
  body: { lineHeight: 25 },
});
