import Plus from 'lucide-react-native/icons/plus';
import Sortable from 'react-native-sortables';

import { spacing } from '../../config/theme';
import { MAX_BLOCKS } from '../../domain/workouts/customWorkout';
import { describeWorkout } from '../../domain/workouts/describeWorkout';
import { parseFormBlocks } from '../../domain/workouts/workoutForm';
import { useBlocksField } from '../../hooks/creator/useBlocksField';
import { Button, Card, ErrorText, Row, Section, Text } from '../ui';
import { BlockEditor } from './BlockEditor';
import { BLOCK_KINDS } from './blockKinds';

const DRAGGED_BLOCK_SCALE = 1.03;
const ADD_BUTTON_STYLE = { flexGrow: 1 };

/** The workout's blocks. `scrollRef` is the ScrollView that follows a drag past its edge. */
export function BlocksField({ form, scrollRef, onBlockAdded }) {
  const { blocks, blockErrors, listErrorMessage, actions, focusRef } = useBlocksField(form);
  const validBlocks = parseFormBlocks(blocks);
  const countText = `${blocks.length} of ${MAX_BLOCKS}`;
  const summary = validBlocks
    ? `${countText} · about ${describeWorkout({ blocks: validBlocks }).lengthText}`
    : countText;
  const firstInvalidIndex = blocks.findIndex((_block, index) => blockErrors?.[index]);
  const isFull = blocks.length >= MAX_BLOCKS;

  function handleAdd(kind) {
    actions.addBlock(kind);
    onBlockAdded();
  }

  const renderBlock = ({ item, index }) => (
    <BlockEditor
      blockKey={item.key}
      kind={item.kind}
      amountText={item.amountText}
      index={index}
      isLast={index === blocks.length - 1}
      error={blockErrors?.[index]}
      inputRef={index === firstInvalidIndex ? focusRef : undefined}
      actions={actions}
    />
  );

  return (
    <Section title="Blocks" action={<Text variant="caption">{summary}</Text>}>
      {blocks.length === 0 ? (
        <Card
          gap="$xs"
          borderStyle="dashed"
          borderColor="$borderStrong"
          backgroundColor="transparent"
        >
          <Text variant="strong">Add your first block</Text>
          <Text color="$textSecondary">
            Count to a number of reps, do as many as you can in a set time, or rest. Drag blocks to
            reorder them.
          </Text>
        </Card>
      ) : (
        <Sortable.Grid
          customHandle
          hapticsEnabled
          data={blocks}
          renderItem={renderBlock}
          rowGap={spacing.sm}
          overDrag="vertical"
          dragActivationDelay={0}
          activeItemScale={DRAGGED_BLOCK_SCALE}
          scrollableRef={scrollRef}
          onDragEnd={({ key, toIndex }) => actions.moveBlock(key, toIndex)}
        />
      )}
      {listErrorMessage && <ErrorText>{listErrorMessage}</ErrorText>}
      {isFull && (
        <Text variant="caption">This workout is full. Remove a block to add another.</Text>
      )}
      <Row flexWrap="wrap" gap="$sm">
        {Object.entries(BLOCK_KINDS).map(([kind, { name }]) => (
          <Button
            key={kind}
            label={name}
            aria-label={`Add ${name.toLowerCase()} block`}
            icon={Plus}
            variant="secondary"
            isCompact
            disabled={isFull}
            style={ADD_BUTTON_STYLE}
            onPress={() => handleAdd(kind)}
          />
        ))}
      </Row>
    </Section>
  );
}
