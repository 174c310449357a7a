import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button.js';
import { ConfirmSheet } from '../../components/ConfirmSheet.js';
import { Row } from '../../components/Layout.js';
import { useDeletePost, useSetPostSold } from '../../queries/posts.js';
import { tones } from '../../styles/index.js';
import { useDisclosure } from '../../utils/use-disclosure.js';

export function AuthorActions({ post }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteSheet = useDisclosure();
  const setSold = useSetPostSold(post.id);
  const deletePost = useDeletePost(post.id);

  return (
    <Row wrap>
      {post.board === 'trade' && (
        <Button
          grow
          isCompact
          requiresNetwork
          tone={tones.accent}
          label={post.isSold ? t('community.markUnsold') : t('community.markSold')}
          isLoading={setSold.isPending}
          onPress={() => setSold.mutate(!post.isSold)}
        />
      )}
      <Button
        grow
        isCompact
        tone={tones.neutral}
        label={t('common.edit')}
        onPress={() => navigation.navigate('EditPost', { postId: post.id })}
      />
      <Button
        grow
        isCompact
        tone={tones.danger}
        label={t('common.delete')}
        onPress={deleteSheet.open}
      />
      <ConfirmSheet
        disclosure={deleteSheet}
        title={t('community.deleteTitle')}
        message={t('community.deleteMessage')}
        confirmLabel={t('common.delete')}
        mutation={deletePost}
        onSuccess={navigation.goBack}
      />
    </Row>
  );
}
