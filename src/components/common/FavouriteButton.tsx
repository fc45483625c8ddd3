import type { ReactElement } from 'react';
import { type FavouriteTarget, isSameTarget } from '../../domain/favourite';
import { createId } from '../../domain/id';
import { toTimestamp } from '../../domain/time';
import { useCommit } from '../../hooks/useCommit';
import { useAppSelector } from '../../store/selectors';
import { toggleFavourite } from '../../store/slices/favourites';
import { IconButton } from './IconButton';

interface Props extends FavouriteTarget {
  /** Given in a list, where it completes the accessible name. */
  itemTitle?: string;
}

export function FavouriteButton({ kind, refId, itemTitle }: Props): ReactElement {
  const commitAction = useCommit();
  const isFavourite = useAppSelector(state =>
    state.favourites.some(favourite => isSameTarget(favourite, { kind, refId })),
  );
  const actionLabel = isFavourite ? 'Remove from favourites' : 'Add to favourites';
  const inactiveTone = itemTitle ? 'neutral' : 'accent';

  function handlePress(): void {
    commitAction(
      toggleFavourite({ id: createId(), kind, refId, savedAt: toTimestamp(new Date()) }),
    );
  }

  return (
    <IconButton
      icon={isFavourite ? 'heart' : 'heart-outline'}
      label={itemTitle ? `${actionLabel}: ${itemTitle}` : actionLabel}
      variant={itemTitle ? 'plain' : 'tonal'}
      tone={isFavourite ? 'help' : inactiveTone}
      onPress={handlePress}
    />
  );
}
