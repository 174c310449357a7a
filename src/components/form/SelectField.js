import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PressableField } from './FieldFrame.js';
import { useDisclosure } from '../../utils/use-disclosure.js';
import { PickerSheet } from '../PickerSheet.js';

export function SelectField({ control, name, label, hint, options, searchLabel }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  const picker = useDisclosure();

  return (
    <>
      <PressableField
        ref={ref}
        icon="chevron-down"
        label={label}
        hint={hint}
        text={options.find((option) => option.value === value)?.label}
        placeholder={t('common.select')}
        errorMessage={fieldState.error?.message}
        isFocused={picker.isOpen}
        onPress={picker.open}
      />
      <PickerSheet
        disclosure={picker}
        title={label}
        searchLabel={searchLabel}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
