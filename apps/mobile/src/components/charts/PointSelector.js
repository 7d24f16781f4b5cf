import clamp from 'lodash/clamp';
import { View } from 'react-native';

import { Y_AXIS_WIDTH } from './chartAxis';

const OVERLAY_STYLE = { position: 'absolute', top: 0, bottom: 0, left: Y_AXIS_WIDTH, right: 0 };
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const INDEX_STEPS = { increment: 1, decrement: -1, ArrowRight: 1, ArrowLeft: -1 };

/**
 * One control over the whole plot, because a bar is too narrow for a thumb. A tap selects the nearest
 * point, and a second tap clears it. Screen readers and arrow keys step through the points.
 */
export function PointSelector({ label, valueText, pointCount, width, selectedIndex, onSelect }) {
  const clampIndex = (index) => clamp(index, 0, pointCount - 1);

  function handleRelease({ nativeEvent }) {
    const index = clampIndex(Math.floor((nativeEvent.locationX / width) * pointCount));
    onSelect(index === selectedIndex ? -1 : index);
  }

  function handleStep(stepName) {
    if (stepName in INDEX_STEPS) onSelect(clampIndex(selectedIndex + INDEX_STEPS[stepName]));
  }

  return (
    <View
      accessible
      // iOS derives its adjustable trait from this prop only, not from role="slider".
      accessibilityRole="adjustable"
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={pointCount}
      aria-valuenow={selectedIndex + 1}
      aria-valuetext={valueText}
      tabIndex={0}
      style={OVERLAY_STYLE}
      onStartShouldSetResponder={() => true}
      onResponderRelease={handleRelease}
      onAccessibilityAction={({ nativeEvent }) => handleStep(nativeEvent.actionName)}
      onKeyDown={({ nativeEvent }) => handleStep(nativeEvent.key)}
    />
  );
}
