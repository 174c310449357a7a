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

function SwitchMark({ isChecked }) {
  return (
    <View style={[styles.track, isChecked && styles.checkedTrack]}>
      <View style={styles.thumb} />
    </View>
  );
}

const MARK_BY_ROLE = { radio: RadioMark, checkbox: CheckMark, switch: SwitchMark };

/** The whole row is the control, so that its label is part of the touch target. */
export function OptionRow({ role = 'radio', isChecked, onPress, style, ...summaryProps }) {
  const Mark = MARK_BY_ROLE[role];
  return (
    <Touchable role={role} aria-checked={isChecked} onPress={onPress} style={style}>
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
  track: { width: 51, padding: 2, borderRadius: radii.round, backgroundColor: colors.edge },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 27, height: 27, borderRadius: radii.round, backgroundColor: colors.surface },
  box: { borderRadius: 7 },
  checkedBox: { borderColor: colors.primary, backgroundColor: colors.primary },
});
