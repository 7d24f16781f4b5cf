import { Column, ListRow } from '../ui';

const TRACK_WIDTH = 50;
const THUMB_SIZE = 24;

/** A ListRow that is one switch, so that the whole row is the touch target. */
export function SwitchRow({ value, onChange, ...rowProps }) {
  const track = (
    <Column
      width={TRACK_WIDTH}
      padding="$xxs"
      alignItems={value ? 'flex-end' : 'flex-start'}
      borderWidth={1}
      borderColor="$borderSelected"
      borderRadius="$round"
      backgroundColor={value ? '$text' : '$fill'}
    >
      <Column
        width={THUMB_SIZE}
        height={THUMB_SIZE}
        borderRadius="$round"
        backgroundColor={value ? '$textInverse' : '$textMuted'}
      />
    </Column>
  );
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      trailing={track}
      onPress={() => onChange(!value)}
      {...rowProps}
    />
  );
}
