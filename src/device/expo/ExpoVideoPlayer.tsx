import { useVideoPlayer, type VideoPlayer, VideoView } from 'expo-video';
import { StyleSheet } from 'react-native';

import type { VideoPlayerProps } from '../media';

function startMutedPlayback(player: VideoPlayer): void {
  player.muted = true;
  // By default iOS interrupts the audio of other apps, and offers the video to AirPlay.
  player.audioMixingMode = 'mixWithOthers';
  player.allowsExternalPlayback = false;
  player.play();
}

export function ExpoVideoPlayer({ uri }: VideoPlayerProps) {
  const player = useVideoPlayer(uri, startMutedPlayback);

  return (
    <VideoView
      player={player}
      style={StyleSheet.absoluteFill}
      contentFit="contain"
      nativeControls
      fullscreenOptions={{ enable: false }}
      // Live Text is text recognition, which the app never applies to evidence.
      allowsVideoFrameAnalysis={false}
      // An Android SurfaceView ignores the transforms and clipping of screen transitions.
      surfaceType="textureView"
    />
  );
}
