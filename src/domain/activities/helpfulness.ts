import { groupByKey } from '../collections';
import { computeMean, formatCount } from '../numbers';
import type { Activity } from './activity';
import type { ActivityLog } from './activityLog';

export type ActivityOrder = 'helpfulness' | 'name';

export interface ActivitySummary {
  activity: Activity;
  logCount: number;
  /** The mean of `moodAfter - moodBefore`, or null without logs. */
  averageChange: number | null;
}

const nameCollator = new Intl.Collator('en-GB', { sensitivity: 'base', numeric: true });

export function getMoodChange(log: ActivityLog): number {
  return log.moodAfter - log.moodBefore;
}

export function computeAverageChange(logs: readonly ActivityLog[]): number | null {
  return computeMean(logs.map(getMoodChange));
}

export function summariseActivities(
  activities: readonly Activity[],
  logs: readonly ActivityLog[],
): ActivitySummary[] {
  const logsByActivity = groupByKey(logs, log => log.activityId);
  return activities.map(activity => {
    const ownLogs = logsByActivity.get(activity.id) ?? [];
    return { activity, logCount: ownLogs.length, averageChange: computeAverageChange(ownLogs) };
  });
}

function compareByName(left: ActivitySummary, right: ActivitySummary): number {
  return nameCollator.compare(left.activity.name, right.activity.name);
}

function compareByHelpfulness(left: ActivitySummary, right: ActivitySummary): number {
  if (left.averageChange !== right.averageChange) {
    return (right.averageChange ?? -Infinity) - (left.averageChange ?? -Infinity);
  }
  return right.logCount - left.logCount || compareByName(left, right);
}

export function sortSummaries(
  summaries: readonly ActivitySummary[],
  order: ActivityOrder,
): ActivitySummary[] {
  return [...summaries].sort(order === 'name' ? compareByName : compareByHelpfulness);
}

/** Only an unarchived activity that has raised the mood on average qualifies. */
export function findMostHelpful(summaries: readonly ActivitySummary[]): Activity | undefined {
  const candidates = summaries.filter(
    ({ activity, averageChange }) => !activity.archived && (averageChange ?? 0) > 0,
  );
  return sortSummaries(candidates, 'helpfulness')[0]?.activity;
}

export function formatLogCount(logCount: number): string {
  return logCount === 0 ? 'Not logged yet' : `Done ${formatCount(logCount, 'time')}`;
}
