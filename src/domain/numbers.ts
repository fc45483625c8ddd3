const integerFormat = new Intl.NumberFormat('en-GB');

export function computeSum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function computeMean(values: readonly number[]): number | null {
  return values.length === 0 ? null : computeSum(values) / values.length;
}

export function clampNumber(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

export function formatInteger(value: number): string {
  return integerFormat.format(value);
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

export function formatAverage(value: number): string {
  return roundToTenth(value).toFixed(1);
}

/** Formats to at most one decimal: "+2", "+1.4", "0" or "−0.5". */
export function formatChange(value: number): string {
  const magnitude = roundToTenth(Math.abs(value));
  if (magnitude === 0) {
    return '0';
  }
  return `${value > 0 ? '+' : '−'}${magnitude}`;
}
