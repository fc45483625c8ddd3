import { type ReactElement, useEffect, useRef, useState } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/common/IconButton';
import type { MediaItemOf } from '../../../domain/content/media';
import { clampNumber } from '../../../domain/numbers';
import type { AudioPlaybackHandle } from '../../../services/services';
import { useServices } from '../../../services/ServicesContext';
import { SPACE } from '../../../theme/metrics';
import { SeekBar } from './SeekBar';

const SKIP_SEC = 15;

interface Props {
  audio: MediaItemOf<'audio'>;
  onError(error: unknown): void;
}

export function PlayerControls({ audio, onError }: Props): ReactElement {
  const { AudioPlayback, mediaAssets } = useServices();
  const playbackRef = useRef<AudioPlaybackHandle>(null);
  const [source] = useState(() => mediaAssets.getSource(audio.uri));
  const [isLoaded, setIsLoaded] = useState(false);
  const [isPlaying, setIsPlaying] = useState(false);
  const [positionSec, setPositionSec] = useState(0);

  // The native player stops while the app is not active, and would otherwise resume by itself.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', status => {
      if (status !== 'active') {
        setIsPlaying(false);
      }
    });
    return () => subscription.remove();
  }, []);

  function seekTo(targetSec: number): void {
    const clampedSec = clampNumber(targetSec, 0, audio.durationSec);
    playbackRef.current?.seek(clampedSec);
    setPositionSec(clampedSec);
  }

  function handleEnd(): void {
    setIsPlaying(false);
    seekTo(0);
  }

  return (
    <View>
      <AudioPlayback
        ref={playbackRef}
        source={source}
        isPlaying={isPlaying}
        onLoad={() => setIsLoaded(true)}
        onProgress={setPositionSec}
        onEnd={handleEnd}
        onInterrupt={() => setIsPlaying(false)}
        onError={onError}
      />
      <SeekBar
        positionSec={positionSec}
        durationSec={audio.durationSec}
        isDisabled={!isLoaded}
        onSeek={seekTo}
      />
      <View style={styles.buttons}>
        <IconButton
          icon="rewind-15"
          label={`Back ${SKIP_SEC} seconds`}
          variant="tonal"
          isDisabled={!isLoaded}
          onPress={() => seekTo(positionSec - SKIP_SEC)}
        />
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          label={isPlaying ? 'Pause' : 'Play'}
          variant="filled"
          onPress={() => setIsPlaying(!isPlaying)}
        />
        <IconButton
          icon="fast-forward-15"
          label={`Forward ${SKIP_SEC} seconds`}
          variant="tonal"
          isDisabled={!isLoaded}
          onPress={() => seekTo(positionSec + SKIP_SEC)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACE.xxl },
});
