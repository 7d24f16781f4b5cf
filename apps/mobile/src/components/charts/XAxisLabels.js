import { Column, Text } from '../ui';
import { Y_AXIS_WIDTH } from './chartAxis';

const LABEL_WIDTH = 56;
const LABEL_HEIGHT = 20;
const CHARACTER_WIDTH = 7;
const LABEL_GAP = 7;

/** Shows the `axisLabel` of every nth point, as many as fit in `width`. */
export function XAxisLabels({ points, width }) {
  const slotWidth = width / points.length;
  const maxLength = Math.max(...points.map(({ axisLabel }) => axisLabel.length));
  const stride = Math.ceil((maxLength * CHARACTER_WIDTH + LABEL_GAP) / slotWidth);
  return (
    <Column height={LABEL_HEIGHT} marginLeft={Y_AXIS_WIDTH}>
      {points.map(
        ({ axisLabel }, index) =>
          index % stride === 0 && (
            <Text
              key={index}
              variant="caption"
              position="absolute"
              bottom={0}
              left={(index + 0.5) * slotWidth - LABEL_WIDTH / 2}
              width={LABEL_WIDTH}
              fontSize={11}
              textAlign="center"
              maxFontSizeMultiplier={1.2}
            >
              {axisLabel}
            </Text>
          ),
      )}
    </Column>
  );
}
