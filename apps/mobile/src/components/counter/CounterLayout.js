import { Column, SafeAreaCanvas } from '../ui';

/**
 * Puts `panel` above `children` in portrait and beside them in landscape. The tree is the same in both,
 * so that turning the phone does not restart the camera.
 */
export function CounterLayout({ layout, header, panel, children }) {
  const { isLandscape, panelWidth } = layout;
  return (
    <SafeAreaCanvas>
      {header}
      <Column
        flex={1}
        flexDirection={isLandscape ? 'row' : 'column'}
        gap="$sm"
        paddingHorizontal="$md"
        paddingTop="$sm"
        paddingBottom="$md"
      >
        {panel && (
          <Column width={panelWidth} justifyContent="center" gap="$sm">
            {panel}
          </Column>
        )}
        <Column flex={1} gap="$sm">
          {children}
        </Column>
      </Column>
    </SafeAreaCanvas>
  );
}
