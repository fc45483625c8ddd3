import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { formatDraftPreview } from '../../domain/diary/entryForm';
import { selectLatestDraft, useAppSelector } from '../../store/selectors';
import { createStylesHook } from '../../theme/ThemeContext';
import { Card } from '../common/Card';
import { Row } from '../common/Row';

export function DraftBanner(): ReactElement | null {
  const styles = useStyles();
  const navigation = useNavigation();
  const draft = useAppSelector(selectLatestDraft);
  if (!draft) {
    return null;
  }
  return (
    <Card isFlush style={styles.card}>
      <Row
        icon="pencil-outline"
        tone="accent"
        title="Continue draft"
        subtitle={formatDraftPreview(draft)}
        onPress={() => navigation.navigate('DiaryEdit', { id: draft.id })}
      />
    </Card>
  );
}

const useStyles = createStylesHook(palette => ({
  card: { borderWidth: 1, borderColor: palette.accent },
}));
