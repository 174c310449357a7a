import { ScrollView, StyleSheet } from 'react-native';

import { Flag } from './Flag.js';
import { Card } from '../../components/Card.js';
import { Text } from '../../components/Text.js';
import { colors, radii, spacing } from '../../styles/index.js';
import { useFormatters } from '../../utils/format.js';

export function CountryTiles({ countryCodes, selectedCode, onSelect }) {
  const { formatCountry } = useFormatters();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {countryCodes.map((countryCode) => {
        const isSelected = countryCode === selectedCode;
        return (
          <Card
            key={countryCode}
            role="radio"
            aria-checked={isSelected}
            isSelected={isSelected}
            onPress={() => onSelect(countryCode)}
            style={styles.tile}
          >
            <Flag countryCode={countryCode} />
            <Text variant="tag" color={isSelected ? colors.accent : colors.body}>
              {formatCountry(countryCode)}
            </Text>
          </Card>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.lg, marginVertical: -spacing.md },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  tile: {
    minWidth: 74,
    alignItems: 'center',
    gap: 6,
    padding: spacing.sm,
    borderRadius: radii.button,
  },
});
