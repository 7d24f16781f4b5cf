import { Card, Column, Heading, Row, Text } from '../ui';

function LegalSection({ heading, paragraphs, listItems = [] }) {
  return (
    <Column gap="$sm">
      <Heading>{heading}</Heading>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph} color="$textSecondary">
          {paragraph}
        </Text>
      ))}
      {listItems.map((item) => (
        <Row key={item} alignItems="flex-start" gap="$sm">
          <Text aria-hidden color="$textMuted">
            •
          </Text>
          <Text flex={1} color="$textSecondary">
            {item}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

export function LegalDocument({ summary, sections }) {
  return (
    <Column gap="$xl">
      <Card>
        <Text fontFamily="$medium">{summary}</Text>
      </Card>
      {sections.map((section) => (
        <LegalSection key={section.heading} {...section} />
      ))}
    </Column>
  );
}
