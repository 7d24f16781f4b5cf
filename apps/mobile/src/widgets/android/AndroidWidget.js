// react-native-android-widget calls these components as plain functions and maps them to LinearLayouts.
// They can use no hook or fragment, and cannot return null.
import clamp from 'lodash/clamp';
import { FlexWidget } from 'react-native-android-widget';

import { colors, radii, spacing } from '../../config/theme';
import { Caption, Flame, Streak, TextLine, WeekBars } from './AndroidWidgetParts';

const MIN_MEDIUM_WIDTH = 270;
const MIN_CONTENT_HEIGHT = 120;

const FILL_STYLE = { width: 'match_parent', height: 'match_parent' };
const LAYOUT_STYLE = { ...FILL_STYLE, justifyContent: 'space-between' };
const ROW_STYLE = { width: 'match_parent', flexDirection: 'row', alignItems: 'center' };

function EmptyLayout({ content }) {
  return (
    <FlexWidget style={LAYOUT_STYLE}>
      <Flame isActive={false} />
      <FlexWidget style={{ width: 'match_parent', flexGap: 2 }}>
        <TextLine text={content.title} size={15} maxLines={2} />
        <Caption text={content.message} maxLines={2} />
      </FlexWidget>
    </FlexWidget>
  );
}

function SmallLayout({ content }) {
  return (
    <FlexWidget style={LAYOUT_STYLE}>
      <Streak content={content} />
      <FlexWidget style={{ width: 'match_parent' }}>
        <TextLine text={content.todayText} size={14} />
        <WeekBars weekActivity={content.weekActivity} />
      </FlexWidget>
    </FlexWidget>
  );
}

function MediumLayout({ content }) {
  return (
    <FlexWidget style={LAYOUT_STYLE}>
      <FlexWidget style={ROW_STYLE}>
        <FlexWidget style={{ flex: 2, width: 0 }}>
          <Streak content={content} />
        </FlexWidget>
        <FlexWidget style={{ flex: 3, width: 0, flexGap: 6 }}>
          {content.workouts.map(({ label, value }) => (
            <FlexWidget key={label} style={{ width: 'match_parent' }}>
              <Caption text={label} />
              <TextLine text={value} size={13} />
            </FlexWidget>
          ))}
        </FlexWidget>
      </FlexWidget>
      <FlexWidget style={{ width: 'match_parent', height: 1, backgroundColor: colors.border }} />
      <FlexWidget style={ROW_STYLE}>
        {content.totals.map(({ label, value }) => (
          <FlexWidget key={label} style={{ flex: 1 }}>
            <TextLine text={value} size={15} />
            <Caption text={label} />
          </FlexWidget>
        ))}
      </FlexWidget>
    </FlexWidget>
  );
}

/** `width` and `height` are the widget's size in dp, which the user can change. */
export function AndroidWidget({ content, width, height }) {
  const FilledLayout = width >= MIN_MEDIUM_WIDTH ? MediumLayout : SmallLayout;
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      // The widget is drawn to a bitmap, so TalkBack reads only this label.
      accessibilityLabel={content.accessibilityLabel}
      style={{
        ...FILL_STYLE,
        paddingHorizontal: spacing.lg,
        paddingVertical: clamp((height - MIN_CONTENT_HEIGHT) / 2, 0, spacing.lg),
        borderRadius: radii.hero,
        backgroundColor: colors.canvas,
      }}
    >
      {content.isEmpty ? <EmptyLayout content={content} /> : <FilledLayout content={content} />}
    </FlexWidget>
  );
}
