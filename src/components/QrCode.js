import { View } from 'react-native';
import QrCodeSvg from 'react-native-qrcode-svg';

import { colors, spacing } from '../styles/index.js';

export function QrCode({ value, label, size }) {
  return (
    <View accessible role="img" aria-label={label}>
      <QrCodeSvg value={value} size={size} quietZone={spacing.sm} color={colors.night} />
    </View>
  );
}
