import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { PostCard } from './PostCard.js';
import { Chip } from '../../components/Chip.js';
import { PagedList } from '../../components/PagedList.js';
import { TitleBand } from '../../components/TitleBand.js';

/** `children` go in the title band. A new post starts on `board`. */
export function PostList({ query, title, board, children }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const writeAction = {
    label: t('community.write'),
    onPress: () => navigate('NewPost', { board }),
  };
  return (
    <PagedList
      query={query}
      header={
        <TitleBand title={title} action={<Chip isActive icon="create-outline" {...writeAction} />}>
          {children}
        </TitleBand>
      }
      empty={{
        icon: 'newspaper',
        title: t('community.emptyTitle'),
        message: t('community.formSubtitle'),
        action: writeAction,
      }}
      renderItem={(post) => <PostCard post={post} />}
    />
  );
}
