import * as Progress from '@rn-primitives/progress';
import { StyleSheet } from 'react-native';

import { colors, radii } from '../styles/index.js';

export function ProgressBar({ percent, label, color = colors.primary }) {
  return (
    <Progress.Root value={percent} aria-label={label} style={styles.track}>
      <Progress.Indicator
        style={{ ...styles.fill, width: `${percent}%`, backgroundColor: color }}
      />
    </Progress.Root>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 10,
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: colors.fill,
  },
  fill: { height: '100%', borderRadius: radii.round },
});
