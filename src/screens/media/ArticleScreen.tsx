import type { ReactElement } from 'react';
import { Divider } from 'react-native-paper';
import { Card } from '../../components/common/Card';
import { MarkdownText } from '../../components/content/MarkdownText';
import { Screen } from '../../components/screen/Screen';
import { listMediaOfType } from '../../content/mediaItems';
import { getById } from '../../domain/collections';
import { formatReadingTime } from '../../domain/content/media';
import type { ScreenProps } from '../../types/navigation';
import { MediaTitle } from './MediaTitle';

export function ArticleScreen({ route }: ScreenProps<'Article'>): ReactElement {
  const article = getById(listMediaOfType('article'), route.params.id);
  return (
    <Screen header={{ title: 'Article', subtitle: formatReadingTime(article.body) }}>
      <Card>
        <MediaTitle item={article} />
        <Divider bold />
        <MarkdownText markdown={article.body} />
      </Card>
    </Screen>
  );
}
