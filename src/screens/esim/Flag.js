import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { useModuleQuery } from '../../queries/modules.js';
import { colors, radii } from '../../styles/index.js';
import { LAZY_MODULES } from '../lazy-modules.js';

const FLAG_SIZE = 38;

export function Flag({ countryCode }) {
  const xml = useModuleQuery(LAZY_MODULES.flags).data?.[countryCode];
  return (
    <View aria-hidden style={styles.flag}>
      {xml && <SvgXml xml={xml} width="100%" height="100%" />}
    </View>
  );
}

const styles = StyleSheet.create({
  flag: {
    width: FLAG_SIZE,
    height: FLAG_SIZE,
    overflow: 'hidden',
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.fill,
  },
});
