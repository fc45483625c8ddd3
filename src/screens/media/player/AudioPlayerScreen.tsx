import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { FieldError } from '../../../components/common/FieldError';
import { BundledImage } from '../../../components/content/BundledImage';
import { Screen } from '../../../components/screen/Screen';
import { listMediaOfType } from '../../../content/mediaItems';
import { getById } from '../../../domain/collections';
import { useServices } from '../../../services/ServicesContext';
import { RADIUS } from '../../../theme/metrics';
import type { ScreenProps } from '../../../types/navigation';
import { MediaTitle } from '../MediaTitle';
import { PlayerControls } from './PlayerControls';

export function AudioPlayerScreen({ route }: ScreenProps<'AudioPlayer'>): ReactElement {
  const { errorReporter } = useServices();
  const audio = getById(listMediaOfType('audio'), route.params.id);
  const [hasFailed, setHasFailed] = useState(false);

  function handleError(error: unknown): void {
    errorReporter.report(error, { operation: 'playAudio', id: audio.id });
    setHasFailed(true);
  }

  return (
    <Screen header={{ title: 'Listen' }}>
      <BundledImage path={audio.artworkUri} style={styles.artwork} />
      <Card>
        <MediaTitle item={audio} />
        {hasFailed ? (
          <>
            <FieldError message="This audio couldn’t be played." />
            <Button label="Try again" variant="tonal" onPress={() => setHasFailed(false)} />
          </>
        ) : (
          <PlayerControls audio={audio} onError={handleError} />
        )}
      </Card>
      <Card title="How to use it">
        <AppText>{audio.body}</AppText>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  artwork: { flexGrow: 1, minHeight: 190, maxHeight: 560, borderRadius: RADIUS.dialog },
});
