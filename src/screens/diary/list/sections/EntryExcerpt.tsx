import type { ReactElement } from 'react';
import { AppText, getDirectionStyle } from '../../../../components/common/AppText';
import { THOUGHTS } from '../../../../content/thoughtList';
import { findById } from '../../../../domain/collections';
import type { DiaryEntry } from '../../../../domain/diary/entry';
import { findPassage } from '../../../../domain/diary/search';
import { getFirstNonEmptyLine, truncateText } from '../../../../domain/text';
import { createStylesHook } from '../../../../theme/ThemeContext';
import { FONT_FAMILIES } from '../../../../theme/typography';

/** More than fits on one line of the widest card, so that text layout never sees 5,000 characters. */
const MAX_LINE_LENGTH = 200;

/** Shows the search match, or else the first line of text, or else the quoted thought. */
export function EntryExcerpt({
  entry,
  query,
}: {
  entry: DiaryEntry;
  query: string;
}): ReactElement | null {
  const styles = useStyles();
  const passage = findPassage(entry.text, query);
  if (passage) {
    const directionStyle = getDirectionStyle(passage.before + passage.match);
    return (
      <AppText numberOfLines={3} style={directionStyle}>
        {passage.before}
        <AppText testID="search-match" style={[styles.match, directionStyle]}>
          {passage.match}
        </AppText>
        {passage.after}
      </AppText>
    );
  }

  const firstLine = getFirstNonEmptyLine(entry.text);
  if (firstLine !== '') {
    return (
      <AppText numberOfLines={1} style={getDirectionStyle(firstLine)}>
        {truncateText(firstLine, MAX_LINE_LENGTH)}
      </AppText>
    );
  }

  const thought = findById(THOUGHTS, entry.quoteId);
  return thought ? <AppText numberOfLines={2} isSecondary>{`“${thought.text}”`}</AppText> : null;
}

const useStyles = createStylesHook(palette => ({
  match: { fontFamily: FONT_FAMILIES.bold, backgroundColor: palette.tones.gold.tint },
}));
