import Share from 'lucide-react-native/icons/share';
import { useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { spacing } from '../../config/theme';
import { useShareSessionCard } from '../../hooks/sessions/useShareSessionCard';
import { Button, Column, ErrorText, Sheet } from '../ui';
import { ShareCard } from './ShareCard';

const MAX_CARD_WIDTH = 360;

function SharePreview({ session }) {
  const cardRef = useRef(null);
  const { width: windowWidth } = useWindowDimensions();
  const shareCard = useShareSessionCard(cardRef, session);
  const cardWidth = Math.min(MAX_CARD_WIDTH, windowWidth - 2 * spacing.gutter);
  return (
    <>
      <Column alignSelf="center" overflow="hidden" borderRadius="$panel">
        <ShareCard ref={cardRef} session={session} width={cardWidth} />
      </Column>
      {shareCard.isError && <ErrorText>The image couldn’t be shared. Try again.</ErrorText>}
      <Button
        label="Share image"
        icon={Share}
        isLoading={shareCard.isPending}
        onPress={() => shareCard.mutate()}
      />
    </>
  );
}

/** Opens a preview of a whole session's share card. Other props go to the Button. */
export function ShareSessionButton({ session, ...buttonProps }) {
  const [isPreviewVisible, setIsPreviewVisible] = useState(false);
  return (
    <>
      <Button
        label="Share"
        icon={Share}
        variant="secondary"
        onPress={() => setIsPreviewVisible(true)}
        {...buttonProps}
      />
      <Sheet
        title="Share your workout"
        isVisible={isPreviewVisible}
        onClose={() => setIsPreviewVisible(false)}
      >
        <SharePreview session={session} />
      </Sheet>
    </>
  );
}
