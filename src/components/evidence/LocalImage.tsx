import { Image, type ImageProps } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

interface LocalImageProps extends Pick<ImageProps, 'contentFit' | 'allowDownscaling'> {
  uri: string;
  /** Shown when the file is missing or cannot be decoded. */
  fallback: ReactNode;
}

/** Fills its parent. The surrounding control carries the accessibility label. */
export function LocalImage({ uri, fallback, ...imageProps }: LocalImageProps) {
  // A list recycles this component, so a failure is tied to its uri.
  const [failedUri, setFailedUri] = useState<string | null>(null);
  if (failedUri === uri) {
    return fallback;
  }
  return (
    <Image
      {...imageProps}
      testID="local-image"
      source={{ uri }}
      recyclingKey={uri}
      // A copy in the disk cache would outlive the deletion of the evidence.
      cachePolicy="memory"
      enableLiveTextInteraction={false}
      accessible={false}
      onError={() => setFailedUri(uri)}
      style={StyleSheet.absoluteFill}
    />
  );
}
