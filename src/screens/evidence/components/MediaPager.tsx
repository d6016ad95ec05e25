import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { EvidenceMedia } from '../../../database/evidence/evidenceQueries';
import { useServiceContext } from '../../../hooks/useSession';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/dimensions';
import { layoutStyles } from '../../../theme/layoutStyles';
import { MediaView } from './MediaView';
import { OverlayButton } from './OverlayButton';
import type { ZoomProps } from './ZoomableView';

interface MediaPagerProps extends ZoomProps {
  mediaList: EvidenceMedia[];
  currentIndex: number;
  isPlaybackAllowed: boolean;
  onIndexChange: (index: number) => void;
}

/** Mounts the current and the adjacent items. Only the current video plays. */
export function MediaPager({
  mediaList,
  currentIndex,
  isPlaybackAllowed,
  isZoomed,
  onZoomChange,
  onIndexChange,
}: MediaPagerProps) {
  const { t } = useTranslation();
  const { files } = useServiceContext();
  const { width } = useWindowDimensions();
  const [height, setHeight] = useState<number>();
  const listRef = useRef<FlatList<EvidenceMedia>>(null);

  function showIndex(index: number) {
    listRef.current?.scrollToIndex({ index, animated: false });
    onIndexChange(index);
  }

  function handleScroll(offset: number) {
    const index = Math.round(offset / width);
    if (index !== currentIndex && index >= 0 && index < mediaList.length) {
      onIndexChange(index);
    }
  }

  return (
    <View
      style={layoutStyles.fill}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <FlatList
        // A deletion or a resize invalidates the scroll offset; a new list starts at currentIndex.
        key={`${mediaList.length}-${width}`}
        ref={listRef}
        testID="media-pager"
        data={mediaList}
        keyExtractor={(media) => media.id}
        horizontal
        pagingEnabled
        scrollEnabled={!isZoomed}
        showsHorizontalScrollIndicator={false}
        initialScrollIndex={currentIndex}
        initialNumToRender={2}
        windowSize={3}
        getItemLayout={(_data, index) => ({ index, length: width, offset: width * index })}
        onScroll={({ nativeEvent }) => handleScroll(nativeEvent.contentOffset.x)}
        scrollEventThrottle={32}
        renderItem={({ item: media, index }) => (
          <View aria-hidden={index !== currentIndex} style={{ width, height }}>
            <MediaView
              kind={media.kind}
              uri={files.getDocumentUri(media.filePath)}
              thumbnailUri={files.getDocumentUri(media.thumbPath)}
              isActive={index === currentIndex && isPlaybackAllowed}
              isZoomed={index === currentIndex && isZoomed}
              onZoomChange={onZoomChange}
            />
          </View>
        )}
      />
      {currentIndex > 0 && (
        <View style={[styles.step, styles.previous]}>
          <OverlayButton
            icon="chevron-left"
            label={t('evidence.previous')}
            onPress={() => showIndex(currentIndex - 1)}
          />
        </View>
      )}
      {currentIndex < mediaList.length - 1 && (
        <View style={[styles.step, styles.next]}>
          <OverlayButton
            icon="chevron-right"
            label={t('evidence.next')}
            onPress={() => showIndex(currentIndex + 1)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { position: 'absolute', top: '50%', marginTop: -MIN_TOUCH_SIZE / 2 },
  previous: { left: SPACING.sm },
  next: { right: SPACING.sm },
});
