import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon.js';
import { Column, Row } from './Layout.js';
import { Text } from './Text.js';
import { colors, radii } from '../styles/index.js';

function Connector({ isHidden, isDone }) {
  return <View style={[styles.connector, isDone && styles.done, isHidden && styles.hidden]} />;
}

function Step({ label, index, currentIndex, isLast }) {
  const isDone = index < currentIndex;
  const isCurrent = index === currentIndex;
  return (
    <Column grow gap="xs">
      <Row gap="xs">
        <Connector isHidden={index === 0} isDone={index <= currentIndex} />
        <View style={[styles.circle, isDone && styles.done, isCurrent && styles.current]}>
          {isDone ? (
            <Icon name="checkmark" size={18} color={colors.night} />
          ) : (
            <Text variant="label" color={colors.onDark} allowFontScaling={false}>
              {index + 1}
            </Text>
          )}
        </View>
        <Connector isHidden={isLast} isDone={isDone} />
      </Row>
      <Text
        variant={isCurrent ? 'tag' : 'caption'}
        color={colors.onDark}
        align="center"
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </Text>
    </Column>
  );
}

/** A `currentIndex` equal to the number of labels marks every step as done. */
export function Stepper({ labels, currentIndex }) {
  const { t } = useTranslation();
  const step = Math.min(currentIndex + 1, labels.length);
  const spokenLabel = t('common.stepOf', { step, total: labels.length, name: labels[step - 1] });
  return (
    <Row accessible role="img" aria-label={spokenLabel} gap={null} align="flex-start">
      {labels.map((label, index) => (
        <Step
          key={label}
          label={label}
          index={index}
          currentIndex={currentIndex}
          isLast={index === labels.length - 1}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 1.5,
    borderColor: colors.onDarkMuted,
  },
  connector: { flex: 1, height: 2, backgroundColor: colors.onDarkEdge },
  done: { backgroundColor: colors.mint, borderColor: colors.mint },
  current: { backgroundColor: colors.primary, borderColor: colors.onDark, borderWidth: 2 },
  hidden: { opacity: 0 },
});
