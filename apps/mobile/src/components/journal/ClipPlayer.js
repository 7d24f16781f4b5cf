import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect } from 'react';

const VIDEO_STYLE = { position: 'absolute', width: '100%', height: '100%' };

function configurePlayer(player) {
  // By default expo-video pauses the user's music.
  player.audioMixingMode = 'mixWithOthers';
  // A clip has no sound, and a browser starts only muted video without a tap.
  player.muted = true;
  player.loop = true;
}

export function ClipPlayer({ uri, onError }) {
  const player = useVideoPlayer(uri, configurePlayer);

  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError();
  });

  // In a browser `play` has no effect until the view has mounted.
  useEffect(() => {
    player.play();
  }, [player]);

  return (
    <VideoView
      player={player}
      style={VIDEO_STYLE}
      contentFit="contain"
      // Android's default SurfaceView does not fade or move with the screen's transition.
      surfaceType="textureView"
      allowsVideoFrameAnalysis={false}
      playsInline
    />
  );
}
