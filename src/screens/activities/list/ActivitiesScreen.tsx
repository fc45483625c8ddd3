import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import type { ListRenderItemInfo } from 'react-native';
import { EmptyState } from '../../../components/common/EmptyState';
import { Fab } from '../../../components/common/Fab';
import { IconDisc } from '../../../components/common/IconDisc';
import { type PillOption, PillSwitch } from '../../../components/common/PillSwitch';
import { ListScreen } from '../../../components/screen/Screen';
import {
  type ActivityOrder,
  type ActivitySummary,
  sortSummaries,
} from '../../../domain/activities/helpfulness';
import { selectActivitySummaries, useAppSelector } from '../../../store/selectors';
import { ActiveActivityCard } from './ActivityRow';
import { ArchivedActivities } from './ArchivedActivities';
import { StarterIdeas } from './StarterIdeas';

const ORDER_OPTIONS: readonly PillOption<ActivityOrder>[] = [
  { value: 'helpfulness', label: 'Most helpful' },
  { value: 'name', label: 'Name' },
];

function renderActivity({ item }: ListRenderItemInfo<ActivitySummary>): ReactElement {
  return <ActiveActivityCard {...item} />;
}

export function ActivitiesScreen(): ReactElement {
  const navigation = useNavigation();
  const summaries = useAppSelector(selectActivitySummaries);
  const [order, setOrder] = useState<ActivityOrder>('helpfulness');
  const sorted = useMemo(() => sortSummaries(summaries, order), [summaries, order]);
  const active = sorted.filter(({ activity }) => !activity.archived);

  const orderSwitch = (
    <PillSwitch label="Sort by" options={ORDER_OPTIONS} value={order} onChange={setOrder} />
  );
  const emptyState = (
    <EmptyState
      icon="sprout-outline"
      tone="green"
      title="No activities yet"
      message="Note your mood before and after something small, and see what helps over time."
    />
  );
  const listFooter = (
    <>
      <StarterIdeas />
      <ArchivedActivities summaries={sorted.filter(({ activity }) => activity.archived)} />
    </>
  );

  return (
    <ListScreen
      header={{
        title: 'Activities',
        subtitle: 'What lifts your mood',
        icon: <IconDisc icon="sprout-outline" tone="accent" />,
      }}
      fab={<Fab label="New activity" onPress={() => navigation.navigate('ActivityEdit')} />}
      list={{
        data: active,
        // Rows hold no state, so index keys let a new order update them instead of remounting.
        keyExtractor: (_summary, index) => String(index),
        renderItem: renderActivity,
        ListHeaderComponent: active.length > 0 ? orderSwitch : null,
        ListEmptyComponent: emptyState,
        ListFooterComponent: listFooter,
      }}
    />
  );
}
