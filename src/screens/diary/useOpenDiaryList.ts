import { StackActions, useNavigation } from '@react-navigation/native';
import { useDiaryFilterActions } from '../../contexts/DiaryFilterContext';
import type { DiaryFilter } from '../../domain/diary/filter';

/** Returns a function that pops back to the list. With `criteria`, they replace the filter. */
export function useOpenDiaryList(): (criteria?: Partial<DiaryFilter>) => void {
  const navigation = useNavigation();
  const { resetFilter } = useDiaryFilterActions();
  return criteria => {
    if (criteria) {
      resetFilter(criteria);
    }
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Diary' }));
  };
}
