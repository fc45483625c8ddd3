import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { Icon, type IconName } from '../../../../components/common/Icon';
import { layoutStyles } from '../../../../components/common/layoutStyles';
import { useAnnouncement } from '../../../../hooks/useAnnouncement';
import { usePalette } from '../../../../theme/ThemeContext';
import type { DraftStatus } from '../useDraftAutosave';

const STATUS_DETAILS: Record<
  Exclude<DraftStatus, 'unchanged'>,
  { icon: IconName; text: string }
> = {
  pending: { icon: 'progress-pencil', text: 'Keeping draft…' },
  stored: { icon: 'check-circle-outline', text: 'Draft kept on this device' },
  failed: { icon: 'alert-circle-outline', text: 'Draft not kept' },
};

export function DraftStatusLabel({ status }: { status: DraftStatus }): ReactElement | null {
  const color = usePalette().tones[status === 'failed' ? 'danger' : 'neutral'].foreground;
  useAnnouncement(status === 'failed' ? STATUS_DETAILS.failed.text : null);
  if (status === 'unchanged') {
    return null;
  }
  const { icon, text } = STATUS_DETAILS[status];
  return (
    <View
      role={status === 'failed' ? 'status' : undefined}
      style={[layoutStyles.row, layoutStyles.shrink]}
    >
      <Icon name={icon} size={16} color={color} />
      <AppText preset="caption" color={color} style={layoutStyles.shrink}>
        {text}
      </AppText>
    </View>
  );
}
