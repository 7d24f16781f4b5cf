import { Column, QueryBoundary, Screen, Section, Text } from '@upcurl/mobile/src/components/ui';
import { createWidgetSnapshot } from '@upcurl/mobile/src/domain/widgets/widgetSnapshot';
import { useToday } from '@upcurl/mobile/src/hooks/app/useToday';
import { useSessionSummaries } from '@upcurl/mobile/src/hooks/sessions/useSessions';
import { useWidgetData } from '@upcurl/mobile/src/hooks/widgets/useWidgetData';
import { AndroidWidget } from '@upcurl/mobile/src/widgets/android/AndroidWidget';
import { formatWidgetContent } from '@upcurl/mobile/src/widgets/widgetContent';

import { AndroidWidgetView } from './AndroidWidgetView';

const WIDGET_SIZES = [
  { title: 'Small widget', width: 158, height: 158 },
  { title: 'Medium widget', width: 338, height: 158 },
];

function WidgetFrame({ title, width, height, snapshot }) {
  const content = formatWidgetContent(snapshot);
  return (
    <Section title={title}>
      <Column
        role="group"
        aria-label={title}
        maxWidth={width}
        height={height}
        borderRadius="$hero"
        outlineWidth={1}
        outlineStyle="solid"
        outlineColor="$borderStrong"
      >
        <AndroidWidgetView
          element={<AndroidWidget content={content} width={width} height={height} />}
        />
      </Column>
    </Section>
  );
}

export function WidgetPreviewScreen() {
  const summariesQuery = useSessionSummaries();
  const widgetData = useWidgetData();
  const today = useToday();

  const snapshot = widgetData && createWidgetSnapshot(widgetData, today);

  return (
    <Screen title="Widget preview">
      <Text color="$textSecondary">
        The Android widgets, drawn from your workouts. The iOS widgets show the same figures.
      </Text>
      <QueryBoundary queries={[summariesQuery]} errorMessage="Your workouts couldn’t be loaded.">
        {() =>
          snapshot &&
          WIDGET_SIZES.map((size) => <WidgetFrame key={size.title} snapshot={snapshot} {...size} />)
        }
      </QueryBoundary>
    </Screen>
  );
}
