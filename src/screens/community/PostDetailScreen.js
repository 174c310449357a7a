import { useTranslation } from 'react-i18next';

import { CommentRow } from './CommentRow.js';
import { PostArticle } from './PostArticle.js';
import { COMMENT_MAX_LENGTH } from '../../../domain/posts.js';
import { Composer } from '../../components/Composer.js';
import { PagedList } from '../../components/PagedList.js';
import { QueryScreen } from '../../components/QueryState.js';
import { FixedScreen } from '../../components/Screen.js';
import { useAddComment, useComments } from '../../queries/comments.js';
import { usePost } from '../../queries/posts.js';
import { colors, tones } from '../../styles/index.js';
import { showToast } from '../../utils/toast.js';

function PostDetail({ post }) {
  const { t } = useTranslation();
  const addComment = useAddComment(post.id);

  async function sendComment(body) {
    await addComment.mutateAsync(body);
    showToast('success', t('comments.posted'));
  }

  return (
    <FixedScreen
      backgroundColor={colors.surface}
      footer={
        <Composer
          requiresNetwork
          draftKey={`comment/${post.id}`}
          label={t('comments.write')}
          maxLength={COMMENT_MAX_LENGTH}
          onSend={sendComment}
        />
      }
    >
      <PagedList
        query={useComments(post.id)}
        header={<PostArticle post={post} />}
        empty={{
          icon: 'chatbubbles-outline',
          tone: tones.neutral,
          title: t('comments.emptyTitle'),
          message: t('comments.emptyMessage'),
        }}
        renderItem={(comment) => <CommentRow comment={comment} />}
      />
    </FixedScreen>
  );
}

export function PostDetailScreen({ route }) {
  const { t } = useTranslation();
  return (
    <QueryScreen query={usePost(route.params.postId)} title={t('tabs.community')}>
      {(post) => <PostDetail key={post.id} post={post} />}
    </QueryScreen>
  );
}
