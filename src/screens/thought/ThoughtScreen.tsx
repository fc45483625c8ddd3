import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Heading } from '../../components/common/AppText';
import { RowGroup } from '../../components/common/Card';
import { layoutStyles } from '../../components/common/layoutStyles';
import { ThoughtCard } from '../../components/content/ThoughtCard';
import { Screen } from '../../components/screen/Screen';
import { THOUGHTS } from '../../content/thoughtList';
import { getThoughtForDay } from '../../domain/content/thought';
import { formatDay } from '../../domain/dateFormat';
import { listDays, shiftDay } from '../../domain/time';
import { useToday } from '../../hooks/useClock';
import { SPACE } from '../../theme/metrics';
import { usePalette } from '../../theme/ThemeContext';

export function ThoughtScreen(): ReactElement {
  const palette = usePalette();
  const today = useToday();
  const previousDays = listDays(shiftDay(today, -1), 7).reverse();
  return (
    <Screen header={{ title: 'Thought of the Day' }}>
      <ThoughtCard caption={formatDay(today, 'weekdayLong')} isLarge />
      <Heading style={layoutStyles.sectionHeading}>Previous seven days</Heading>
      <RowGroup>
        {previousDays.map(day => (
          <View key={day} accessible testID="previous-thought" style={styles.thought}>
            <AppText preset="caption" color={palette.accent}>
              {formatDay(day, 'weekdayLong')}
            </AppText>
            <AppText>{getThoughtForDay(THOUGHTS, day).text}</AppText>
          </View>
        ))}
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  thought: { gap: SPACE.xs, padding: SPACE.lg },
});
