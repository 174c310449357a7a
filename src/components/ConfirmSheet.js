import { useTranslation } from 'react-i18next';

import { Button } from './Button.js';
import { MutationError } from './MutationError.js';
import { Sheet } from './Sheet.js';
import { tones } from '../styles/index.js';

/** Asks before running `mutation`, and stays open with the error if it fails. */
export function ConfirmSheet({
  disclosure,
  title,
  message,
  confirmLabel,
  tone = tones.destructive,
  requiresNetwork = true,
  mutation,
  onSuccess,
}) {
  const { t } = useTranslation();

  function handleSuccess() {
    disclosure.close();
    onSuccess?.();
  }

  return (
    <Sheet disclosure={disclosure} title={title} subtitle={message}>
      <MutationError mutation={mutation} />
      <Button
        label={confirmLabel}
        tone={tone}
        requiresNetwork={requiresNetwork}
        isLoading={mutation.isPending}
        onPress={() => mutation.mutate(undefined, { onSuccess: handleSuccess })}
      />
      <Button label={t('common.goBack')} tone={tones.neutral} onPress={disclosure.close} />
    </Sheet>
  );
}
