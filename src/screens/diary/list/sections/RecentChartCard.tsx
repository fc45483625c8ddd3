import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MoodChart } from '../../../../components/charts/MoodChart';
import { AppText, Heading } from '../../../../components/common/AppText';
import { Button } from '../../../../components/common/Button';
import { Card } from '../../../../components/common/Card';
import { layoutStyles } from '../../../../components/common/layoutStyles';
import { formatAverage, formatCount } from '../../../../domain/numbers';
import { useRecentMoods } from '../../../../hooks/useRecentMoods';
import { SPACE } from '../../../../theme/metrics';

const DAY_COUNT = 30;

function RecentChart(): ReactElement {
  const navigation = useNavigation();
  const period = useRecentMoods(DAY_COUNT);
  return (
    <Card>
      <View style={layoutStyles.row}>
        <View style={layoutStyles.fill}>
          <Heading>{`Last ${DAY_COUNT} days`}</Heading>
          {period.average !== null && (
            <AppText preset="caption" isSecondary>
              {`Average ${formatAverage(period.average)} · ${formatCount(period.loggedDays.length, 'day')} logged`}
            </AppText>
          )}
        </View>
        <Button
          label="Trends"
          trailingIcon="chevron-right"
          variant="text"
          isCompact
          onPress={() => navigation.navigate('Trends')}
          style={styles.trendsButton}
        />
      </View>
      <MoodChart period={period} height={124} />
    </Card>
  );
}

export const RecentChartCard = memo(RecentChart);

const styles = StyleSheet.create({
  trendsButton: { marginRight: -SPACE.md },
});
