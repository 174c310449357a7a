import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { FieldFrame, FieldValue, PressableField } from './FieldFrame.js';
import { LANGUAGE_DETAILS } from '../../locales/index.js';
import { colors, fonts } from '../../styles/index.js';
import { useFormatters } from '../../utils/format.js';
import { useDisclosure } from '../../utils/use-disclosure.js';
import { Button } from '../Button.js';
import { Column } from '../Layout.js';
import { Sheet } from '../Sheet.js';

const BROWSER_INPUT_STYLE = {
  ...fonts.medium,
  flex: 1,
  padding: '20px 14px 0',
  border: 0,
  outline: 0,
  background: 'none',
  fontSize: 16,
  color: colors.ink,
};

// Pickers work in the device's time zone, so strings are parsed and printed in that zone too.
const MODES = {
  date: { icon: 'calendar-outline', pattern: 'YYYY-MM-DD', parse: (date) => dayjs(date).toDate() },
  time: {
    icon: 'time-outline',
    pattern: 'HH:mm',
    parse: (time) => dayjs(`2000-01-01 ${time}`).toDate(),
  },
};

/** The browser's input is in the browser's language, so it shows only while it has focus. */
function BrowserField({
  inputRef,
  mode,
  value,
  min,
  max,
  onChange,
  text,
  placeholder,
  frameProps,
}) {
  const [isFocused, setIsFocused] = useState(false);
  const input = (
    <input
      ref={inputRef}
      type={mode}
      aria-label={frameProps.label}
      value={value}
      min={min}
      max={max}
      onChange={(event) => onChange(event.target.value)}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={{ ...BROWSER_INPUT_STYLE, opacity: isFocused ? 1 : 0 }}
    />
  );
  return (
    <FieldFrame
      {...frameProps}
      icon={!isFocused && frameProps.icon}
      isFocused={isFocused}
      overlay={input}
    >
      <FieldValue text={isFocused ? ' ' : text} placeholder={placeholder} />
    </FieldFrame>
  );
}

function PhoneField({
  inputRef,
  mode,
  value,
  startValue,
  min,
  max,
  onChange,
  frameProps,
  ...props
}) {
  const { t, i18n } = useTranslation();
  const { pattern, parse } = MODES[mode];
  const picker = useDisclosure();
  const [selection, setSelection] = useState(null);
  const pickerProps = {
    mode,
    minimumDate: min && parse(min),
    maximumDate: max && parse(max),
  };

  function openPicker() {
    const startDate = parse(value || startValue);
    if (Platform.OS === 'android') {
      const onValueChange = (_event, date) => confirmSelection(date);
      DateTimePickerAndroid.open({
        ...pickerProps,
        value: startDate,
        is24Hour: true,
        onValueChange,
      });
    } else {
      setSelection(startDate);
      picker.open();
    }
  }

  function confirmSelection(date) {
    picker.close();
    onChange(dayjs(date).format(pattern));
  }

  return (
    <>
      <PressableField ref={inputRef} onPress={openPicker} {...frameProps} {...props} />
      {Platform.OS === 'ios' && (
        <Sheet disclosure={picker} title={frameProps.label} isContentDraggable={false}>
          <Column align="center">
            <DateTimePicker
              {...pickerProps}
              value={selection}
              display="spinner"
              themeVariant="light"
              locale={LANGUAGE_DETAILS[i18n.language].locale}
              onValueChange={(_event, date) => setSelection(date)}
            />
          </Column>
          <Button label={t('common.done')} onPress={() => confirmSelection(selection)} />
        </Sheet>
      )}
    </>
  );
}

/**
 * Holds a YYYY-MM-DD date or, with mode="time", an HH:mm time.
 * `startValue` is where a phone's picker opens while the field is empty.
 */
export function DateTimeField({ control, name, label, hint, mode = 'date', ...props }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  const Field = Platform.OS === 'web' ? BrowserField : PhoneField;

  return (
    <Field
      inputRef={ref}
      mode={mode}
      value={value}
      onChange={onChange}
      text={value && mode === 'date' ? formatDate(value) : value}
      placeholder={t('common.select')}
      frameProps={{ label, hint, icon: MODES[mode].icon, errorMessage: fieldState.error?.message }}
      {...props}
    />
  );
}
