import type { FileMeasurement } from './ffmpeg';

export interface TrackReport extends FileMeasurement {
  fileName: string;
  sizeBytes: number;
}

const MAX_LOUDNESS_DIFFERENCE_LU = 1;
const MAX_TRUE_PEAK_DBTP = -1;
const MAX_TOTAL_SIZE_BYTES = 8_000_000;

export function getTotalSize(reports: readonly TrackReport[]): number {
  return reports.reduce(
    (total: number, report: TrackReport): number => total + report.sizeBytes,
    0,
  );
}

/** Returns one message for each exceeded limit. */
export function findLimitViolations(reports: readonly TrackReport[]): string[] {
  const violations: string[] = [];

  const loudnessValues = reports.map((report: TrackReport): number => report.loudnessLufs);
  const differenceLu = Math.max(...loudnessValues) - Math.min(...loudnessValues);
  if (differenceLu > MAX_LOUDNESS_DIFFERENCE_LU) {
    violations.push(
      `Loudness difference ${differenceLu.toFixed(1)} LU exceeds ${MAX_LOUDNESS_DIFFERENCE_LU} LU.`,
    );
  }

  for (const { fileName, truePeakDbtp } of reports) {
    if (truePeakDbtp > MAX_TRUE_PEAK_DBTP) {
      violations.push(
        `${fileName}: true peak ${truePeakDbtp} dBTP exceeds ${MAX_TRUE_PEAK_DBTP} dBTP.`,
      );
    }
  }

  const totalSizeBytes = getTotalSize(reports);
  if (totalSizeBytes > MAX_TOTAL_SIZE_BYTES) {
    violations.push(`Total size ${totalSizeBytes} bytes exceeds ${MAX_TOTAL_SIZE_BYTES} bytes.`);
  }
  return violations;
}
