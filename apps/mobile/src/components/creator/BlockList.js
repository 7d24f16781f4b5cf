import { colors } from '../../config/theme';
import { Card, Row, Text } from '../ui';
import { BLOCK_KINDS, formatBlock } from './blockKinds';

export function BlockList({ blocks }) {
  return (
    <Card variant="list" role="list" aria-label="Blocks">
      {blocks.map((block, index) => {
        const Icon = BLOCK_KINDS[block.kind].icon;
        const color = block.kind === 'rest' ? colors.textMuted : colors.text;
        return (
          <Row key={index} role="listitem" gap="$md" paddingVertical="$md">
            <Icon size={20} color={color} />
            <Text variant="strong" color={color}>
              {formatBlock(block)}
            </Text>
          </Row>
        );
      })}
    </Card>
  );
}
