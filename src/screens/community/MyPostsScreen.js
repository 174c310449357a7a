import { useTranslation } from 'react-i18next';

import { PostList } from './PostList.js';
import { FixedScreen } from '../../components/Screen.js';
import { useMyPosts } from '../../queries/posts.js';

export function MyPostsScreen() {
  const { t } = useTranslation();
  return (
    <FixedScreen>
      <PostList query={useMyPosts()} title={t('community.myPosts')} />
    </FixedScreen>
  );
}
