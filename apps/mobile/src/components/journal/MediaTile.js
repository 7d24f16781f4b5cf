import ImageOff from 'lucide-react-native/icons/image-off';
import Play from 'lucide-react-native/icons/play';

import { colors } from '../../config/theme';
import { useMediaThumbnail } from '../../hooks/journal/useMediaSource';
import { formatDuration } from '../../utils/format';
import { Row, Text, Touchable } from '../ui';
import { MediaImage } from './MediaImage';
import { describeMediaItem } from './mediaText';

const TILE_SURFACE = {
  flexGrow: 1,
  alignItems: 'center',
  overflow: 'hidden',
  borderRadius: '$field',
  backgroundColor: '$card',
};

function TileLabel({ icon: Icon, text, ...position }) {
  return (
    <Row
      position="absolute"
      gap="$xs"
      margin={6}
      paddingHorizontal={6}
      paddingVertical="$xxs"
      borderRadius="$sm"
      backgroundColor="$cameraPanel"
      {...position}
    >
      {Icon && <Icon size={10} color={colors.text} fill={colors.text} />}
      <Text variant="caption" fontSize={12} color="$text" maxFontSizeMultiplier={1.3}>
        {text}
      </Text>
    </Row>
  );
}

/** A photo or a clip's thumbnail, as a button. `style` sets its size. */
export function MediaTile({ item, caption, style, onPress }) {
  const { data: source, isPending } = useMediaThumbnail(item);
  return (
    <Touchable
      label={describeMediaItem(item)}
      style={style}
      surface={TILE_SURFACE}
      onPress={() => onPress(item)}
    >
      {source && <MediaImage source={source} contentFit="cover" enforceEarlyResizing />}
      {!source && !isPending && <ImageOff size={22} color={colors.textMuted} />}
      {item.kind === 'video' && (
        <TileLabel icon={Play} text={formatDuration(item.durationSec)} top={0} right={0} />
      )}
      {caption ? <TileLabel text={caption} bottom={0} left={0} /> : null}
    </Touchable>
  );
}
