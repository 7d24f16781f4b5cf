import { colors, fontFamilies } from '../../config/theme';

export const PLOT_HEIGHT = 132;
export const Y_AXIS_WIDTH = 34;

const SECTION_COUNT = 3;
const STEP_FACTORS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10];

/** Returns a whole, round step with which SECTION_COUNT sections reach `maxValue`. */
export function getAxisStep(maxValue) {
  const minStep = Math.max(1, maxValue / SECTION_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  return STEP_FACTORS.map((factor) => factor * magnitude).find(
    (step) => step >= minStep && Number.isInteger(step),
  );
}

// Hermes on iOS lacks the compact notation of Intl.NumberFormat.
const formatAxisValue = (value) => (value >= 1000 ? `${value / 1000}k` : String(value));

/** Returns the gifted-charts props for the grid and the y axis, which bar and line plots share. */
export function getAxisProps(points, width) {
  const stepValue = getAxisStep(Math.max(...points.map(({ value }) => value ?? 0)));
  return {
    width,
    height: PLOT_HEIGHT,
    endSpacing: 0,
    disableScroll: true,
    // Even without `isAnimated`, the library runs JavaScript animations for 5 times this duration.
    animationDuration: 0,
    // The axis has a fixed width. The card's text, which scales, gives every value.
    allowFontScaling: false,
    noOfSections: SECTION_COUNT,
    stepValue,
    maxValue: stepValue * SECTION_COUNT,
    formatYLabel: (label) => formatAxisValue(Number(label)),
    rulesType: 'solid',
    rulesColor: colors.fillSubtle,
    xAxisColor: colors.border,
    xAxisLabelsHeight: 0,
    yAxisThickness: 0,
    yAxisLabelWidth: Y_AXIS_WIDTH,
    yAxisLabelContainerStyle: { justifyContent: 'flex-start' },
    yAxisTextStyle: { color: colors.textMuted, fontFamily: fontFamilies.medium, fontSize: 11 },
  };
}
