import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text.js';
import { colors, radii, tones } from '../styles/index.js';

export function Icon({ name, size = 20, color = colors.muted }) {
  return <Ionicons aria-hidden name={name} size={size} color={color} />;
}

/** A decorative tile that holds an icon or a few letters. */
export function Tile({ icon, text, tone = tones.accent, size = 44, isRound }) {
  const shape = { width: size, height: size, borderRadius: isRound ? radii.round : size * 0.28 };
  return (
    <View aria-hidden style={[styles.tile, shape, { backgroundColor: tone.backgroundColor }]}>
      {icon ? (
        <Icon name={icon} size={size / 2} color={tone.color} />
      ) : (
        <Text variant={size < 40 ? 'tag' : 'strong'} color={tone.color} allowFontScaling={false}>
          {text}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
