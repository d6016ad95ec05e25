import type { VideoPlayerProps } from '../../src/device/media';

export function BrowserVideoPlayer({ uri }: VideoPlayerProps) {
  return (
    <video
      src={uri}
      autoPlay
      controls
      muted
      playsInline
      style={{ position: 'absolute', width: '100%', height: '100%' }}
    />
  );
}
