import { type ReactElement, useId } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import mark from '../../assets/mark.json';
import { FIXED_COLORS } from '../../theme/palette';

function Mark({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={mark.viewBox}>
        <Path d={mark.path} fill={FIXED_COLORS.onGradient} />
      </Svg>
    </View>
  );
}

/** A view filled with the brand gradient, optionally with the mark in its lower right corner. */
export function GradientView({
  watermarkSize,
  style,
  children,
  ...viewProps
}: ViewProps & { watermarkSize?: number }): ReactElement {
  const gradientId = useId();
  return (
    <View {...viewProps} style={[styles.gradient, style]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        {/* The unit view box stretches to any size, so the view need not be measured. */}
        <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={FIXED_COLORS.gradientStart} />
              <Stop offset="1" stopColor={FIXED_COLORS.gradientEnd} />
            </LinearGradient>
          </Defs>
          <Rect width="1" height="1" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      {watermarkSize !== undefined && (
        <View
          style={[styles.watermark, { right: -0.2 * watermarkSize, bottom: -0.3 * watermarkSize }]}
        >
          <Mark size={watermarkSize} />
        </View>
      )}
      {children}
    </View>
  );
}

export function Logo({ size, isRound }: { size: number; isRound?: boolean }): ReactElement {
  const borderRadius = size * (isRound ? 0.5 : 0.28);
  return (
    <GradientView style={[styles.logo, { width: size, height: size, borderRadius }]}>
      <Mark size={size * 0.68} />
    </GradientView>
  );
}

const styles = StyleSheet.create({
  gradient: { overflow: 'hidden', backgroundColor: FIXED_COLORS.gradientStart },
  watermark: { position: 'absolute', opacity: 0.1 },
  logo: { alignItems: 'center', justifyContent: 'center' },
});
