import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/common/Card';
import { Chip } from '../../../components/common/Chip';
import { layoutStyles } from '../../../components/common/layoutStyles';
import { createActivity, listUnusedStarters } from '../../../domain/activities/activity';
import { createId } from '../../../domain/id';
import { useCommit } from '../../../hooks/useCommit';
import { useAppSelector } from '../../../store/selectors';
import { addStarter } from '../../../store/slices/activities';

export function StarterIdeas(): ReactElement | null {
  const commitAction = useCommit();
  const activities = useAppSelector(state => state.activities);
  const starters = useMemo(() => listUnusedStarters(activities), [activities]);
  if (starters.length === 0) {
    return null;
  }
  return (
    <Card title="Ideas to try">
      <View style={layoutStyles.wrappingRow}>
        {starters.map(starter => (
          <Chip
            key={starter.name}
            role="button"
            icon="plus"
            label={starter.name}
            spokenLabel={`Add ${starter.name}`}
            onPress={() =>
              commitAction(addStarter(createActivity(createId(), starter, new Date())))
            }
          />
        ))}
      </View>
    </Card>
  );
}
