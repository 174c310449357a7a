import { useTranslation } from 'react-i18next';

import { Note } from '../Note.js';

/** `onDiscard` is the `discardDraft` of useSchemaForm. */
export function DraftNote({ onDiscard }) {
  const { t } = useTranslation();
  if (!onDiscard) return null;
  return (
    <Note icon="document-outline" action={{ label: t('common.discardDraft'), onPress: onDiscard }}>
      {t('common.draftRestored')}
    </Note>
  );
}
