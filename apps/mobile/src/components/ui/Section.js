import { Column, Row } from './Layout';
import { Heading } from './Text';

export function Section({ title, action, children }) {
  return (
    <Column gap="$sm" marginTop="$sm">
      <Row justifyContent="space-between" gap="$sm">
        <Heading variant="label" flexShrink={1}>
          {title}
        </Heading>
        {action}
      </Row>
      {children}
    </Column>
  );
}
