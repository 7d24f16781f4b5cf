import Svg, { Circle, G, Path, Rect, Text as SvgText } from 'react-native-svg';

import { colors, fontFamilies } from '../../config/theme';
import { formatCount } from '../../utils/format';
import { Column, Heading, Text } from '../ui';

const DRAWING_HEIGHT_RATIO = 0.7;
const MAX_DRAWING_HEIGHT = 260;

function PlacementDrawing({ height }) {
  return (
    <Svg width="100%" height={height} viewBox="0 0 300 150">
      <Path d="M150 122L26 76h248z" fill={colors.fillSubtle} />
      <Path d="M52 54h196l26 22H26z" fill={colors.fillSelected} />
      <G fill="none" stroke={colors.text} strokeLinecap="round" strokeLinejoin="round">
        <Path d="M98 56h58l32-40l30 42h14" strokeWidth={11} />
        <Path d="M104 52l20-20l10 16" strokeWidth={7} />
      </G>
      <Circle cx={76} cy={51} r={12} fill={colors.text} />
      <Rect
        x={138}
        y={104}
        width={24}
        height={42}
        rx={5}
        fill={colors.canvas}
        stroke={colors.text}
        strokeWidth={2.5}
      />
      <Circle cx={150} cy={112} r={2.5} fill={colors.flame} />
      <Path
        d="M150 98V82m-4 4l4-4l4 4"
        fill="none"
        stroke={colors.textSecondary}
        strokeWidth={1.5}
        strokeLinecap="round"
      />
      <SvgText x={160} y={95} fill={colors.text} fontFamily={fontFamilies.semibold} fontSize={13}>
        2 m
      </SvgText>
    </Svg>
  );
}

export function PlacementGuide({ view, layout }) {
  const drawingHeight = Math.min(layout.readoutHeight * DRAWING_HEIGHT_RATIO, MAX_DRAWING_HEIGHT);
  return (
    <Column gap="$xs" paddingBottom="$xs">
      <Column aria-hidden>
        <PlacementDrawing height={drawingHeight} />
      </Column>
      <Heading textAlign="center" maxFontSizeMultiplier={1.2}>
        {view.hasProgress
          ? `${formatCount(view.totalReps, 'rep')} so far`
          : 'Stand your phone on the floor'}
      </Heading>
      <Text color="$textSecondary" textAlign="center" maxFontSizeMultiplier={1.2}>
        Lie side-on to the phone, two metres away. The countdown starts by itself.
      </Text>
    </Column>
  );
}
