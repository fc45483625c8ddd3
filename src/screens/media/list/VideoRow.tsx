import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Row } from '../../../components/common/Row';
import { formatDuration, type MediaItemOf } from '../../../domain/content/media';
import { useExclusiveTask } from '../../../hooks/useExclusiveTask';
import { useOpenLink } from '../../../hooks/useOpenLink';
import { useServices } from '../../../services/ServicesContext';
import type { ToneName } from '../../../theme/palette';

interface Props {
  video: MediaItemOf<'video'>;
  tone: ToneName;
  accessory: ReactNode;
}

export function VideoRow({ video, tone, accessory }: Props): ReactElement {
  const navigation = useNavigation();
  const { connectivity, networkState } = useServices();
  const openLink = useOpenLink();
  const { isRunning: isChecking, runExclusive } = useExclusiveTask();
  // Set by whichever came last: a change of network state, or the result of a tap's check.
  const [isReachable, setIsReachable] = useState(true);
  useEffect(() => networkState.addListener(setIsReachable), [networkState]);

  async function openVideo(): Promise<void> {
    const isOnline = await connectivity.isOnline(video.uri);
    setIsReachable(isOnline);
    // The check can take seconds, and the user may have moved on.
    if (isOnline && navigation.isFocused()) {
      await openLink(video.uri);
    }
  }

  const idleStatus = isReachable ? video.caption : 'Needs internet';
  return (
    <Row
      icon={isReachable ? 'play-circle-outline' : 'wifi-off'}
      tone={isReachable ? tone : 'neutral'}
      title={video.title}
      subtitle={`${formatDuration(video.durationSec)} · ${isChecking ? 'Checking connection…' : idleStatus}`}
      isBusy={isChecking}
      isDimmed={!isReachable}
      accessory={accessory}
      onPress={() => runExclusive(openVideo)}
    />
  );
}
