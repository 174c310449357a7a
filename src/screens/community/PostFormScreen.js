import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useBoardOptions } from './board-options.js';
import { PhotosField } from './PhotosField.js';
import { LANGUAGES } from '../../../domain/languages.js';
import {
  BOARDS,
  POST_BODY_MAX_LENGTH,
  POST_TITLE_MAX_LENGTH,
  postSchema,
} from '../../../domain/posts.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { SegmentedField } from '../../components/form/ChoiceFields.js';
import { DraftNote } from '../../components/form/DraftNote.js';
import { FormError } from '../../components/form/FormError.js';
import { SelectField } from '../../components/form/SelectField.js';
import { TextField } from '../../components/form/TextField.js';
import { useSchemaForm } from '../../components/form/use-schema-form.js';
import { Hint } from '../../components/Note.js';
import { QueryScreen } from '../../components/QueryState.js';
import { Screen } from '../../components/Screen.js';
import { TitleBand } from '../../components/TitleBand.js';
import { LANGUAGE_DETAILS } from '../../locales/index.js';
import { usePost, useSavePost } from '../../queries/posts.js';
import { usePhotoUploads } from '../../queries/uploads.js';

const formSchema = z.preprocess(
  (values) => ({ ...values, priceKrw: values.board === 'trade' ? values.priceKrw : null }),
  postSchema,
);

function getDefaultValues({
  board = BOARDS[0],
  title = '',
  body = '',
  photoUrls = [],
  sourceLang = '',
  priceKrw,
}) {
  return { board, title, body, photoUrls, sourceLang, priceKrw: String(priceKrw ?? '') };
}

function PostFields({ control, photoUploads }) {
  const { t } = useTranslation();
  const board = useWatch({ control, name: 'board' });
  const getFieldProps = (name) => ({ control, name, label: t(`community.fields.${name}`) });
  const languageOptions = [
    { value: '', label: t('community.detectLanguage') },
    ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_DETAILS[value].nativeName })),
  ];

  return (
    <>
      <SegmentedField {...getFieldProps('board')} options={useBoardOptions()} />
      <Card>
        <TextField {...getFieldProps('title')} wrapsText counterMax={POST_TITLE_MAX_LENGTH} />
        {board === 'trade' && (
          <TextField
            {...getFieldProps('priceKrw')}
            inputMode="numeric"
            hint={t('community.priceHint')}
          />
        )}
        <TextField {...getFieldProps('body')} multiline counterMax={POST_BODY_MAX_LENGTH} />
        <PhotosField control={control} photoUploads={photoUploads} />
      </Card>
      <Card>
        <SelectField {...getFieldProps('sourceLang')} options={languageOptions} />
      </Card>
    </>
  );
}

/** `post` is the stored post, or only the starting board of a new one. */
function PostForm({ post, title, submitLabel }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const savePost = useSavePost(post.id);
  const { form, control, submit, isSubmitting, discardDraft } = useSchemaForm({
    schema: formSchema,
    defaultValues: getDefaultValues(post),
    draftKey: `post/${post.id ?? 'new'}`,
    async onSubmit(input) {
      const { id: postId } = await savePost.mutateAsync(input);
      navigation.popTo('PostDetail', { postId });
    },
  });
  const photoUploads = usePhotoUploads((url) =>
    form.setValue('photoUrls', [...form.getValues('photoUrls'), url]),
  );
  const hasUnsentPhotos = photoUploads.isConverting || photoUploads.uploads.length > 0;

  return (
    <Screen
      header={<TitleBand title={title} subtitle={t('community.formSubtitle')} />}
      footer={
        <>
          <FormError control={control} />
          {hasUnsentPhotos && <Hint>{t('photos.unsent')}</Hint>}
          <Button
            requiresNetwork
            label={submitLabel}
            disabled={hasUnsentPhotos}
            isLoading={isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      <DraftNote onDiscard={discardDraft} />
      <PostFields control={control} photoUploads={photoUploads} />
    </Screen>
  );
}

export function NewPostScreen({ route }) {
  const { t } = useTranslation();
  return (
    <PostForm
      post={{ board: route.params?.board }}
      title={t('community.newPost')}
      submitLabel={t('community.publish')}
    />
  );
}

export function EditPostScreen({ route }) {
  const { t } = useTranslation();
  return (
    <QueryScreen query={usePost(route.params.postId)} title={t('community.editPost')}>
      {(post) => (
        <PostForm post={post} title={t('community.editPost')} submitLabel={t('common.save')} />
      )}
    </QueryScreen>
  );
}
