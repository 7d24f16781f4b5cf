import { Entrance } from './Entrance';
import { IconTile } from './IconTile';
import { Column, Row } from './Layout';
import { Text } from './Text';

/** Lists `points`, each `{ icon, title, text }`. */
export function PointList({ points }) {
  return (
    <Column gap="$lg" paddingVertical="$xs">
      {points.map(({ icon, title, text }, index) => (
        <Entrance key={title} index={index + 1}>
          <Row alignItems="flex-start" gap="$lg">
            <IconTile icon={icon} />
            <Column flex={1}>
              <Text variant="strong">{title}</Text>
              <Text color="$textSecondary">{text}</Text>
            </Column>
          </Row>
        </Entrance>
      ))}
    </Column>
  );
}
