import { Text } from '../ui';

// The advance of a tabular digit of Inter Bold, as a share of the font size.
const DIGIT_WIDTH_RATIO = 0.66;
const TABULAR_STYLE = { fontVariant: ['tabular-nums'], includeFontPadding: false };

/** A figure as large as `maxFontSize` and `maxWidth` allow. It ignores the system's text size. */
export function Digits({ text, maxFontSize, maxWidth = Infinity, ...textProps }) {
  const fontSize = Math.floor(Math.min(maxFontSize, maxWidth / (text.length * DIGIT_WIDTH_RATIO)));
  return (
    <Text
      allowFontScaling={false}
      fontFamily="$bold"
      fontSize={fontSize}
      lineHeight={Math.round(fontSize * 1.1)}
      textAlign="center"
      style={TABULAR_STYLE}
      {...textProps}
    >
      {text}
    </Text>
  );
}
