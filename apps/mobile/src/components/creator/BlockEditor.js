import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { AccessibilityInfo, useWindowDimensions } from 'react-native';
import Sortable from 'react-native-sortables';

import { colors, fontFamilies, sizes, spacing } from '../../config/theme';
import { BLOCK_AMOUNTS } from '../../domain/workouts/customWorkout';
import { Card, Column, ErrorText, IconButton, Row, Text, TextBox } from '../ui';
import { BLOCK_KINDS } from './blockKinds';

const AMOUNT_WIDTH = 58;
const AMOUNT_STYLE = {
  minHeight: sizes.touchTarget,
  paddingHorizontal: spacing.xs,
  backgroundColor: colors.canvas,
  fontFamily: fontFamilies.semibold,
  textAlign: 'center',
};

function DragHandle() {
  return (
    <Sortable.Handle>
      <Column
        aria-hidden
        testID="drag-handle"
        width="$touchTarget"
        height="$touchTarget"
        alignItems="center"
        justifyContent="center"
      >
        <GripVertical size={20} color={colors.textMuted} />
      </Column>
    </Sortable.Handle>
  );
}

// The block arrives as primitives: react-hook-form clones its values on each change, which defeats memo.
export const BlockEditor = memo(function BlockEditor({
  blockKey,
  kind,
  amountText,
  index,
  isLast,
  error,
  inputRef,
  actions,
}) {
  const { fontScale } = useWindowDimensions();
  const { name, unitSuffix } = BLOCK_KINDS[kind];
  const { field, unit, min, max } = BLOCK_AMOUNTS[kind];
  const errorMessage = error?.[field]?.message;
  const position = index + 1;

  function handleMove(toIndex) {
    actions.moveBlock(blockKey, toIndex);
    AccessibilityInfo.announceForAccessibility(`Moved to position ${toIndex + 1}`);
  }

  return (
    <Card
      role="group"
      aria-label={`Block ${position}: ${name}`}
      gap="$xs"
      paddingHorizontal={0}
      paddingVertical="$sm"
      backgroundColor={kind === 'rest' ? '$chrome' : '$card'}
    >
      <Row flexWrap="wrap" justifyContent="flex-end">
        <Row flexGrow={1}>
          <DragHandle />
          <TextBox
            ref={inputRef}
            label={`Block ${position} ${unit}`}
            inputMode="numeric"
            returnKeyType="done"
            selectTextOnFocus
            isInvalid={Boolean(errorMessage)}
            style={[AMOUNT_STYLE, { width: AMOUNT_WIDTH * fontScale }]}
            value={amountText}
            onChangeText={(text) => actions.setAmountText(blockKey, text)}
            onBlur={actions.validateBlocks}
          />
          <Column marginLeft="$md">
            <Text variant="strong">{name}</Text>
            <Text variant="caption">{`${min}–${max}${unitSuffix}`}</Text>
          </Column>
        </Row>
        <Row>
          <IconButton
            label={`Move block ${position} up`}
            icon={ChevronUp}
            disabled={index === 0}
            onPress={() => handleMove(index - 1)}
          />
          <IconButton
            label={`Move block ${position} down`}
            icon={ChevronDown}
            disabled={isLast}
            onPress={() => handleMove(index + 1)}
          />
          <IconButton
            label={`Remove block ${position}`}
            icon={X}
            onPress={() => actions.removeBlock(blockKey)}
          />
        </Row>
      </Row>
      {errorMessage && (
        <Column paddingLeft={sizes.touchTarget} paddingRight="$md">
          <ErrorText>{errorMessage}</ErrorText>
        </Column>
      )}
    </Card>
  );
});
