import { StyleSheet, View } from 'react-native';

import { Summary } from './Facts.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';
import { colors, radii } from '../styles/index.js';

export function RadioMark({ isChecked }) {
  return <View style={[styles.mark, styles.radio, isChecked && styles.checkedRadio]} />;
}

export function CheckMark({ isChecked }) {
  return (
    <View style={[styles.mark, styles.box, isChecked && styles.checkedBox]}>
      {isChecked && <Icon name="checkmark" size={16} color={colors.onDark} />}
    </View>
  );
}

export function OptionRow({ isChecked, isMultiple, onPress, style, ...summaryProps }) {
  const Mark = isMultiple ? CheckMark : RadioMark;
  return (
    <Touchable
      role={isMultiple ? 'checkbox' : 'radio'}
      aria-checked={isChecked}
      onPress={onPress}
      style={style}
    >
      <Summary {...summaryProps} trailing={<Mark isChecked={isChecked} />} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.edge,
    backgroundColor: colors.surface,
  },
  radio: { borderRadius: radii.round },
  checkedRadio: { borderWidth: 7, borderColor: colors.primary },
  box: { borderRadius: 7 },
  checkedBox: { borderColor: colors.primary, backgroundColor: colors.primary },
});
