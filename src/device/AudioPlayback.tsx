import { type ReactElement, useImperativeHandle, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Video, { type ReactVideoSource, type VideoRef } from 'react-native-video';
import type { AudioPlaybackProps } from '../services/services';

export function AudioPlayback({
  ref,
  source,
  isPlaying,
  onLoad,
  onProgress,
  onEnd,
  onInterrupt,
  onError,
}: AudioPlaybackProps): ReactElement {
  const videoRef = useRef<VideoRef>(null);
  useImperativeHandle(ref, () => ({ seek: positionSec => videoRef.current?.seek(positionSec) }));

  // The library accepts a Metro asset id as `uri`, but types it as `NodeRequire`.
  const videoSource = useMemo(
    () => (typeof source === 'number' ? { uri: source } : source) as ReactVideoSource,
    [source],
  );

  return (
    <View aria-hidden style={styles.hidden}>
      <Video
        ref={videoRef}
        source={videoSource}
        paused={!isPlaying}
        ignoreSilentSwitch="ignore"
        onLoad={onLoad}
        onProgress={({ currentTime }) => onProgress(currentTime)}
        onEnd={onEnd}
        onError={onError}
        onAudioBecomingNoisy={onInterrupt}
        onAudioFocusChanged={({ hasAudioFocus }) => {
          if (!hasAudioFocus) {
            onInterrupt();
          }
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { width: 0, height: 0, overflow: 'hidden' },
});
