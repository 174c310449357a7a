import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from './Button.js';
import { FieldError } from './form/FieldFrame.js';
import { Row } from './Layout.js';
import { TextInput } from './TextInput.js';
import { countCodePoints, normalizeText } from '../../domain/text.js';
import { colors, sizes, spacing, tones } from '../styles/index.js';
import { useStoredState } from '../utils/use-stored-state.js';

/**
 * The input for a comment or a chat message. Enter adds a line and never sends, so it cannot cut
 * off text that an input method is still composing. If `onSend` rejects, the text is put back.
 */
export function Composer({ draftKey, label, maxLength, leading, requiresNetwork, onSend }) {
  const { t } = useTranslation();
  const [draft, setDraft] = useStoredState(`draft/${draftKey}`, '');
  const text = normalizeText(draft);
  const isTooLong = countCodePoints(text) > maxLength;

  function sendText() {
    setDraft('');
    onSend(text).catch(() => setDraft((laterText) => `${text}\n${laterText}`.trim()));
  }

  return (
    <>
      {isTooLong && <FieldError message={t('validation.tooLong', { max: maxLength })} />}
      <Row align="flex-end">
        {leading}
        <TextInput
          multiline
          aria-label={label}
          placeholder={label}
          value={draft}
          onChangeText={setDraft}
          style={styles.input}
        />
        <IconButton
          icon="arrow-up"
          label={t('common.send')}
          tone={tones.primary}
          size={sizes.touchTarget}
          disabled={text === '' || isTooLong}
          requiresNetwork={requiresNetwork}
          onPress={sendText}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: 132,
    paddingHorizontal: spacing.lg,
    paddingVertical: 11,
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.fill,
  },
});
