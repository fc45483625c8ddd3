import { memo, type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { Card } from '../../../../components/common/Card';
import { layoutStyles } from '../../../../components/common/layoutStyles';
import { formatDay } from '../../../../domain/dateFormat';
import { listCalendarWeeks, shiftMonth } from '../../../../domain/diary/calendar';
import type { DiaryEntry } from '../../../../domain/diary/entry';
import { type DayKey, EARLIEST_DAY, getMonthStart } from '../../../../domain/time';
import { useServices } from '../../../../services/ServicesContext';
import { MIN_TARGET_SIZE, SPACE } from '../../../../theme/metrics';
import { CalendarDay } from './CalendarDay';
import { Stepper } from './Stepper';

interface Props {
  entries: readonly DiaryEntry[];
  initialMonthStart: DayKey;
  today: DayKey;
}

const GRID_INSET = 6;
/** In a narrower window, seven touch targets fit only if the card spans the whole width. */
const INSET_CARD_MIN_WIDTH = 7 * MIN_TARGET_SIZE + 2 * (GRID_INSET + SPACE.lg);

function MonthCard({ entries, initialMonthStart, today }: Props): ReactElement {
  const { locale } = useServices();
  const isFullWidth = useWindowDimensions().width < INSET_CARD_MIN_WIDTH;
  const [monthStart, setMonthStart] = useState(initialMonthStart);
  const weeks = listCalendarWeeks(entries, monthStart, locale.getCountry());

  return (
    <Card style={isFullWidth && styles.fullWidthCard}>
      <Stepper
        unit="month"
        text={formatDay(monthStart, 'monthYear')}
        hasPrevious={monthStart > EARLIEST_DAY}
        hasNext={monthStart < getMonthStart(today)}
        onStep={step => setMonthStart(shiftMonth(monthStart, step))}
      />
      <View style={styles.grid}>
        <View aria-hidden style={styles.week}>
          {weeks[0]?.map(({ day }) => (
            <AppText key={day} preset="caption" isSecondary isCentered style={layoutStyles.fill}>
              {formatDay(day, 'weekdayInitial')}
            </AppText>
          ))}
        </View>
        {weeks.map(week => (
          <View key={week[0]?.day} style={styles.week}>
            {week.map(summary => (
              <View key={summary.day} style={layoutStyles.fill}>
                {getMonthStart(summary.day) === monthStart && (
                  <CalendarDay summary={summary} today={today} />
                )}
              </View>
            ))}
          </View>
        ))}
      </View>
    </Card>
  );
}

export const MoodCalendar = memo(MonthCard);

const styles = StyleSheet.create({
  fullWidthCard: { marginHorizontal: -SPACE.lg },
  grid: { marginHorizontal: GRID_INSET - SPACE.lg, marginBottom: -SPACE.sm },
  week: { flexDirection: 'row' },
});
