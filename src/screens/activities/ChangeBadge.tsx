import type { ReactElement } from 'react';
import { Badge } from '../../components/common/Badge';
import { formatChange } from '../../domain/numbers';

/** A fall in mood is neutral, never red. */
export function ChangeBadge({ change }: { change: number }): ReactElement {
  const label = formatChange(change);
  return <Badge label={label} preset="label" tone={label.startsWith('+') ? 'green' : 'neutral'} />;
}
