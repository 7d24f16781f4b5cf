import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';

import { useMediaThumbnail, useMediaUri } from '../../hooks/journal/useMediaSource';
import { ContentColumn, EmptyState } from '../ui';
import { ClipPlayer } from './ClipPlayer';
import { MediaImage } from './MediaImage';
import { describeMediaItem, getMediaNoun } from './mediaText';

function ClipPoster({ item }) {
  const { data: source } = useMediaThumbnail(item);
  return source ? <MediaImage source={source} contentFit="contain" /> : null;
}

/** One item at full size. Only the active page of a clip holds a player. */
export function MediaPage({ item, isActive }) {
  const { data: uri, isPending } = useMediaUri(item);
  const [hasDecodeError, setHasDecodeError] = useState(false);

  const handleError = () => setHasDecodeError(true);

  if (isPending) return null;
  if (!uri || hasDecodeError) {
    return (
      <ContentColumn flex={1}>
        <EmptyState
          icon={ImageOff}
          title={`This ${getMediaNoun(item.kind)} can’t be opened`}
          message="Its file is missing or damaged. You can delete it from your journal."
        />
      </ContentColumn>
    );
  }
  if (item.kind === 'video') {
    return isActive ? <ClipPlayer uri={uri} onError={handleError} /> : <ClipPoster item={item} />;
  }
  return (
    <MediaImage
      source={{ uri }}
      label={describeMediaItem(item)}
      contentFit="contain"
      onError={handleError}
    />
  );
}
