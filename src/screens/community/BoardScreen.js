import { useTranslation } from 'react-i18next';

import { useBoardOptions } from './board-options.js';
import { PostList } from './PostList.js';
import { BOARDS } from '../../../domain/posts.js';
import { FixedScreen } from '../../components/Screen.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { usePosts } from '../../queries/posts.js';
import { tones } from '../../styles/index.js';
import { useStoredState } from '../../utils/use-stored-state.js';

export function BoardScreen() {
  const { t } = useTranslation();
  const [board, setBoard] = useStoredState('board', BOARDS[0]);
  return (
    <FixedScreen isRoot>
      <PostList query={usePosts(board)} title={t('tabs.community')} board={board}>
        <SegmentedControl
          label={t('community.fields.board')}
          tone={tones.onDark}
          options={useBoardOptions()}
          value={board}
          onChange={setBoard}
        />
      </PostList>
    </FixedScreen>
  );
}
