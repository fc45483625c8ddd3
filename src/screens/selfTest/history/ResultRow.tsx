import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { Animated, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Card } from '../../../components/common/Card';
import { Icon } from '../../../components/common/Icon';
import { IconButton } from '../../../components/common/IconButton';
import { Row } from '../../../components/common/Row';
import { formatDay } from '../../../domain/dateFormat';
import { formatScore, type TestResult } from '../../../domain/selfTest';
import { getDayKey } from '../../../domain/time';
import { useSwipe } from '../../../hooks/useSwipe';
import { RADIUS, SPACE } from '../../../theme/metrics';
import { createStylesHook, usePalette } from '../../../theme/ThemeContext';

interface Props {
  result: TestResult;
  onDelete(result: TestResult): void;
}

function SwipeableResult({ result, onDelete }: Props): ReactElement {
  const styles = useStyles();
  const dangerColor = usePalette().tones.danger.foreground;
  const navigation = useNavigation();
  const dateText = formatDay(getDayKey(result.takenAt), 'full');
  const { gesture, translateX } = useSwipe(() => onDelete(result));

  return (
    <View testID="test-result">
      <View style={styles.underlay}>
        <Icon name="trash-can-outline" color={dangerColor} />
        <Icon name="trash-can-outline" color={dangerColor} />
      </View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={{ transform: [{ translateX }] }}>
          <Card isFlush>
            <Row
              icon="clipboard-check-outline"
              tone="blue"
              title={formatScore(result)}
              subtitle={dateText}
              onPress={() => navigation.navigate('SavedResult', { id: result.id })}
              accessory={
                <IconButton
                  icon="trash-can-outline"
                  label={`Delete result from ${dateText}`}
                  tone="neutral"
                  onPress={() => onDelete(result)}
                />
              }
            />
          </Card>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

export const ResultRow = memo(SwipeableResult);

const useStyles = createStylesHook(palette => ({
  underlay: {
    position: 'absolute',
    inset: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACE.xl,
    borderRadius: RADIUS.card,
    backgroundColor: palette.tones.danger.tint,
  },
}));
