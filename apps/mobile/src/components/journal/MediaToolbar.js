import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';

import { useConfirm } from '../../contexts/ConfirmContext';
import { useToast } from '../../contexts/ToastContext';
import { useDeleteMediaItem } from '../../hooks/journal/useMediaItems';
import { useMediaUri } from '../../hooks/journal/useMediaSource';
import { useShareMediaItem } from '../../hooks/journal/useShareMediaItem';
import { formatNumber } from '../../utils/format';
import { IconButton, Row, Text } from '../ui';
import { getMediaNoun } from './mediaText';

function ShareButton({ item }) {
  const { data: uri } = useMediaUri(item);
  const shareItem = useShareMediaItem(item);
  const showToast = useToast();
  const noun = getMediaNoun(item.kind);

  const handleShare = () =>
    shareItem.mutate(uri, { onError: () => showToast(`That ${noun} couldn’t be shared.`) });

  return (
    <IconButton
      label={`Share ${noun}`}
      icon={Share}
      variant="secondary"
      disabled={!uri || shareItem.isPending}
      onPress={handleShare}
    />
  );
}

function DeleteButton({ item }) {
  const deleteItem = useDeleteMediaItem();
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const noun = getMediaNoun(item.kind);

  async function handleDelete() {
    const isConfirmed = await requestConfirmation({
      title: `Delete this ${noun}?`,
      message: 'This can’t be undone. The workout itself is kept.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteItem.mutate(item.id, {
      onError: () => showToast(`That ${noun} couldn’t be deleted. Try again.`),
    });
  }

  return (
    <IconButton
      label={`Delete ${noun}`}
      icon={Trash}
      variant="secondary"
      disabled={deleteItem.isPending}
      onPress={handleDelete}
    />
  );
}

export function MediaToolbar({ items, activeIndex, onSelectIndex }) {
  const item = items[activeIndex];
  return (
    <Row justifyContent="space-between">
      <ShareButton item={item} />
      {items.length > 1 && (
        <Row flexShrink={1}>
          <IconButton
            label="Newer"
            icon={ChevronLeft}
            disabled={activeIndex === 0}
            onPress={() => onSelectIndex(activeIndex - 1)}
          />
          <Text variant="caption" textAlign="center" flexShrink={1}>
            {formatNumber(activeIndex + 1)} of {formatNumber(items.length)}
          </Text>
          <IconButton
            label="Older"
            icon={ChevronRight}
            disabled={activeIndex === items.length - 1}
            onPress={() => onSelectIndex(activeIndex + 1)}
          />
        </Row>
      )}
      <DeleteButton item={item} />
    </Row>
  );
}
