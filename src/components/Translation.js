import { useTranslation } from 'react-i18next';

import { TextButton } from './Button.js';
import { Row } from './Layout.js';
import { Note } from './Note.js';
import { Tag } from './Tag.js';
import { MutedText } from './Text.js';
import { tones } from '../styles/index.js';

// `translation` in this file is the result of useRecordTranslation.

function describeTranslation(translation, t) {
  const { state, sourceLang, isOriginalShown, toggleOriginal, retry } = translation;
  if (state === 'pending') return { tone: tones.neutral, message: t('translation.pending') };
  if (state === 'failed') {
    const action = { label: t('common.retry'), onPress: retry };
    return { tone: tones.warning, message: t('translation.failed'), action };
  }
  const language = t(`language.names.${sourceLang}`);
  const [message, label] = isOriginalShown
    ? [t('translation.original', { language }), t('translation.seeTranslation')]
    : [t('translation.translated', { language }), t('translation.seeOriginal')];
  return { tone: tones.info, message, action: { label, onPress: toggleOriginal } };
}

/** The banner on a detail screen. */
export function TranslationNote({ translation }) {
  const { t } = useTranslation();
  if (translation.state === 'none') return null;
  const { message, ...noteProps } = describeTranslation(translation, t);
  return (
    <Note icon="language" {...noteProps}>
      {message}
    </Note>
  );
}

/** The one-line form, under a comment or a message. */
export function TranslationLine({ translation }) {
  const { t } = useTranslation();
  if (translation.state === 'none') return null;
  const { message, tone, action } = describeTranslation(translation, t);
  const isDone = translation.state === 'done';
  return (
    <Row>
      {!isDone && <MutedText variant="caption">{message}</MutedText>}
      {action && (
        <TextButton
          isInline
          icon={isDone && 'language'}
          color={tone.color}
          accessibilityHint={message}
          {...action}
        />
      )}
    </Row>
  );
}

/** The label on a list card, which has no room for an action. */
export function TranslationTag({ translation }) {
  const { t } = useTranslation();
  if (translation.state === 'none') return null;
  const { message, tone } = describeTranslation(translation, t);
  const label = translation.state === 'failed' ? t('translation.notTranslated') : message;
  return <Tag icon="language" label={label} tone={tone} />;
}
