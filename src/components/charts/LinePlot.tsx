import { curveMonotoneX, line } from 'd3-shape';
import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import { FIXED_COLORS } from '../../theme/palette';
import { usePalette } from '../../theme/ThemeContext';

/** A position in pixels. A null `y` is a gap in the line. */
export interface PlotPoint {
  x: number;
  y: number | null;
}

/** The margin that keeps the largest dot inside the SVG. */
export const PLOT_MARGIN = 9;

const buildLinePath = line<PlotPoint>()
  .defined(point => point.y !== null)
  .x(point => point.x)
  .y(point => point.y ?? 0)
  .curve(curveMonotoneX);

export function PlotLine({
  points,
  isThin,
}: {
  points: PlotPoint[];
  isThin: boolean;
}): ReactElement {
  return (
    <Path
      testID="chart-line"
      d={buildLinePath(points) ?? ''}
      fill="none"
      stroke={FIXED_COLORS.brand}
      strokeWidth={isThin ? 1.5 : 2.5}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

interface DotsProps {
  points: PlotPoint[];
  radius: number;
  opacity?: number;
}

/** Draws every dot in one path of round caps, because each SVG element is a native view. */
export function PlotDots({ points, radius, opacity }: DotsProps): ReactElement {
  const path = points.map(({ x, y }) => (y === null ? '' : `M${x},${y}h0.01`)).join('');
  return (
    <Path
      testID="chart-dots"
      d={path}
      stroke={usePalette().accent}
      strokeOpacity={opacity}
      strokeWidth={radius * 2}
      strokeLinecap="round"
    />
  );
}

export function PlotMarker({ point }: { point: PlotPoint | undefined }): ReactElement | null {
  const palette = usePalette();
  if (!point || point.y === null) {
    return null;
  }
  return (
    <Circle
      cx={point.x}
      cy={point.y}
      r={6}
      fill={palette.accent}
      stroke={palette.card}
      strokeWidth={2}
    />
  );
}
