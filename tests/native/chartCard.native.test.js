import { TamaguiProvider } from '@tamagui/core';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { ChartCard } from '../../apps/mobile/src/components/charts/ChartCard';
import { tamaguiConfig } from '../../apps/mobile/src/config/tamagui';

const POINTS = [
  { value: 10, valueText: '10 reps', label: 'Monday', axisLabel: 'M' },
  { value: null, valueText: '0 reps', label: 'Tuesday', axisLabel: 'T' },
  { value: 30, valueText: '30 reps', label: 'Wednesday', axisLabel: 'W' },
];

jest.useFakeTimers();

function renderChart(type) {
  render(
    <TamaguiProvider config={tamaguiConfig} defaultTheme="dark">
      <ChartCard type={type} title="Reps" headline="40 reps" summary="This week" points={POINTS} />
    </TamaguiProvider>,
  );
  fireEvent(screen.getByTestId('chart-frame'), 'layout', {
    nativeEvent: { layout: { width: 334 } },
  });
  return screen.getByRole('adjustable');
}

test.each(['bar', 'line'])('a tap on a %s chart shows the nearest value', (type) => {
  fireEvent(renderChart(type), 'responderRelease', { nativeEvent: { locationX: 250 } });
  expect(screen.getByText('30 reps')).toBeOnTheScreen();
});

test('a screen reader steps to the first point', () => {
  const chart = renderChart('bar');
  fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  expect(chart).toHaveAccessibilityValue({ text: '10 reps. Monday' });
});
