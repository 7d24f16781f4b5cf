import { Text } from '../ui';

// The box of a tabular digit of Inter Bold, relative to the font size.
const DIGIT_WIDTH_RATIO = 0.66;
export const DIGIT_HEIGHT_RATIO = 1.1;
const TABULAR_STYLE = { fontVariant: ['tabular-nums'], includeFontPadding: false };

/** A figure as large as `maxFontSize` and `maxWidth` allow. It ignores the system's text size. */
export function Digits({ text, maxFontSize, maxWidth, ...textProps }) {
  const fontSize = Math.floor(Math.min(maxFontSize, maxWidth / (text.length * DIGIT_WIDTH_RATIO)));
  return (
    <Text
      allowFontScaling={false}
      fontFamily="$bold"
      fontSize={fontSize}
      lineHeight={Math.round(fontSize * DIGIT_HEIGHT_RATIO)}
      textAlign="center"
      style={TABULAR_STYLE}
      {...textProps}
    >
      {text}
    </Text>
  );
}
