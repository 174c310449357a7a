import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button.js';
import { ErrorNote, Hint, Note } from '../../components/Note.js';
import { useLocateDevice } from '../../queries/location.js';
import { tones } from '../../styles/index.js';

export function WorkplacePinField({ form }) {
  const { t } = useTranslation();
  const locateDevice = useLocateDevice();
  const hasPin = useWatch({ control: form.control, name: 'lat' }) !== null;

  function setPin({ lat, lng }) {
    form.setValue('lat', lat);
    form.setValue('lng', lng);
  }

  if (hasPin) {
    const action = { label: t('common.remove'), onPress: () => setPin({ lat: null, lng: null }) };
    return (
      <Note icon="location" tone={tones.success} action={action}>
        {t('employer.pinSet')}
      </Note>
    );
  }
  return (
    <>
      <Button
        isCompact
        icon="navigate"
        tone={tones.accent}
        label={t('employer.setPin')}
        isLoading={locateDevice.isPending}
        onPress={() => locateDevice.mutate(undefined, { onSuccess: setPin })}
      />
      <ErrorNote error={locateDevice.error} />
      <Hint>{t('employer.pinHint')}</Hint>
    </>
  );
}
