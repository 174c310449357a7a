import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/Avatar.js';
import { TextButton } from '../../components/Button.js';
import { ConfirmSheet } from '../../components/ConfirmSheet.js';
import { Column, Row } from '../../components/Layout.js';
import { Tag } from '../../components/Tag.js';
import { MutedText, Paragraph, Text } from '../../components/Text.js';
import { TranslationLine } from '../../components/Translation.js';
import { useAccount } from '../../contexts/auth.js';
import { useDeleteComment } from '../../queries/comments.js';
import { useRecordTranslation } from '../../queries/translations.js';
import { colors, tones } from '../../styles/index.js';
import { useFormatters } from '../../utils/format.js';
import { useDisclosure } from '../../utils/use-disclosure.js';
import { ReportButton } from '../moderation/ReportButton.js';

function DeleteCommentButton({ comment }) {
  const { t } = useTranslation();
  const deleteSheet = useDisclosure();
  return (
    <>
      <TextButton
        isInline
        icon="trash-outline"
        color={colors.muted}
        label={t('common.delete')}
        onPress={deleteSheet.open}
      />
      <ConfirmSheet
        disclosure={deleteSheet}
        title={t('comments.deleteTitle')}
        confirmLabel={t('common.delete')}
        mutation={useDeleteComment(comment)}
      />
    </>
  );
}

export function CommentRow({ comment }) {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const translation = useRecordTranslation('comment', comment);
  const isAuthor = useAccount().user.id === comment.authorId;
  const author = { id: comment.authorId, displayName: comment.authorName };

  return (
    <Row gap="md" align="flex-start">
      <Avatar name={comment.authorName} size={32} />
      <Column grow gap="xs">
        <Row justify="space-between">
          <Text variant="label">
            {comment.authorName} <MutedText>· {formatAge(comment.createdAt)}</MutedText>
          </Text>
          {comment.hidden && <Tag tone={tones.warning} label={t('moderation.underReview')} />}
          {isAuthor ? (
            <DeleteCommentButton comment={comment} />
          ) : (
            <ReportButton isInline targetType="comment" targetId={comment.id} author={author} />
          )}
        </Row>
        <Paragraph selectable>{translation.text.body}</Paragraph>
        <TranslationLine translation={translation} />
      </Column>
    </Row>
  );
}
