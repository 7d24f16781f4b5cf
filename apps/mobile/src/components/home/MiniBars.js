import { View } from 'react-native';

import { Column, Text } from '../ui';

const LABEL_HEIGHT = 24;
const MIN_BAR_HEIGHT = 6;
const MAX_BAR_WIDTH = 52;
const GAP = 6;
const ROW_STYLE = { flexDirection: 'row', alignItems: 'flex-end', gap: GAP };

/** Draws `bars`, each `{ value, label, color, isCurrent }`. `summary` says the same in words. */
export function MiniBars({ bars, height, summary }) {
  const maxValue = Math.max(1, ...bars.map(({ value }) => value));
  const getBarHeight = (value) =>
    Math.max((value / maxValue) * (height - LABEL_HEIGHT), MIN_BAR_HEIGHT);
  return (
    <View accessible role="img" aria-label={summary} style={[ROW_STYLE, { minHeight: height }]}>
      {bars.map(({ value, label, color, isCurrent }, index) => (
        <Column key={index} flex={1} alignItems="center" gap={GAP}>
          <Column
            width="100%"
            maxWidth={MAX_BAR_WIDTH}
            height={getBarHeight(value)}
            borderRadius="$sm"
            backgroundColor={color}
          />
          <Text
            variant="caption"
            fontFamily="$semibold"
            textAlign="center"
            color={isCurrent ? '$text' : '$textMuted'}
            maxFontSizeMultiplier={1.2}
          >
            {label}
          </Text>
        </Column>
      ))}
    </View>
  );
}
