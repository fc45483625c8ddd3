import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Heading } from '../../components/common/AppText';
import { GradientView } from '../../components/common/Brand';
import { Button } from '../../components/common/Button';
import { RowGroup } from '../../components/common/Card';
import { IconDisc } from '../../components/common/IconDisc';
import { Row } from '../../components/common/Row';
import { Screen } from '../../components/screen/Screen';
import { PHQ9_CREDIT } from '../../content/phq9';
import { formatDayInContext } from '../../domain/dateFormat';
import { formatResultCount, getPendingRetestDay } from '../../domain/selfTest';
import { useToday } from '../../hooks/useClock';
import { selectResultsNewestFirst, useAppSelector } from '../../store/selectors';
import { RADIUS, SPACE } from '../../theme/metrics';
import { FIXED_COLORS } from '../../theme/palette';

export function TestIntroScreen(): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const results = useAppSelector(selectResultsNewestFirst);
  const retestDay = results[0] && getPendingRetestDay(results[0], today);

  return (
    <Screen
      header={{
        title: 'Self-test',
        subtitle: 'Check in with yourself',
        icon: <IconDisc icon="clipboard-check-outline" tone="accent" />,
      }}
    >
      <GradientView watermarkSize={200} style={styles.hero}>
        <Heading preset="display" color={FIXED_COLORS.onGradient}>
          How have the last two weeks been?
        </Heading>
        <AppText color={FIXED_COLORS.onGradient}>
          This is the PHQ-9: nine questions that doctors use to look for signs of depression.
        </AppText>
        <Button
          label="Start the test"
          variant="onGradient"
          onPress={() => navigation.navigate('TestQuestions')}
          style={styles.startButton}
        />
      </GradientView>
      <RowGroup>
        <Row
          icon="chart-timeline-variant"
          tone="blue"
          title="Test history"
          subtitle={formatResultCount(results.length)}
          onPress={() => navigation.navigate('TestHistory')}
        />
        {retestDay && (
          <Row
            icon="calendar-clock-outline"
            tone="gold"
            title={`Most useful again from ${formatDayInContext(retestDay, 'dayMonthLong', today)}`}
            subtitle="The questions cover two weeks. You can still take it now."
          />
        )}
      </RowGroup>
      <RowGroup>
        <Row
          icon="clock-outline"
          tone="teal"
          title="It takes about two minutes"
          subtitle="There are no right or wrong answers."
        />
        <Row
          icon="stethoscope"
          tone="violet"
          title="It is a screening, not a diagnosis"
          subtitle="Only a professional can tell you whether you have depression."
        />
        <Row
          icon="lock-outline"
          tone="green"
          title="It stays on this device"
          subtitle="You choose whether to keep the result."
        />
      </RowGroup>
      <AppText preset="caption" isSecondary>
        {PHQ9_CREDIT}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { gap: SPACE.sm, padding: SPACE.xl, borderRadius: RADIUS.card },
  startButton: { marginTop: SPACE.sm },
});
