import type { ReactElement } from 'react';
import { View } from 'react-native';
import Markdown, { type RenderRules } from 'react-native-markdown-display';
import { RADIUS, SPACE } from '../../theme/metrics';
import { createStylesHook } from '../../theme/ThemeContext';
import { FONT_FAMILIES } from '../../theme/typography';
import { AppText, Heading } from '../common/AppText';
import { layoutStyles } from '../common/layoutStyles';

// Text nodes render through AppText, because the library's defaults set `fontWeight` and colours.
const RULES: RenderRules = {
  text: node => node.content,
  textgroup: (node, children, parents) => {
    const Component = parents.some(parent => parent.type === 'heading2') ? Heading : AppText;
    return <Component key={node.key}>{children}</Component>;
  },
  strong: (node, children) => (
    <AppText key={node.key} style={{ fontFamily: FONT_FAMILIES.semiBold }}>
      {children}
    </AppText>
  ),
  list_item: (node, children, parents, styles) => (
    <View key={node.key} style={styles.list_item}>
      <AppText isSecondary>
        {parents[0]?.type === 'ordered_list' ? `${node.index + 1}.` : '•'}
      </AppText>
      <View style={layoutStyles.fill}>{children}</View>
    </View>
  ),
};

/** Supports paragraphs, level 2 headings, flat lists, bold text and block quotes. */
export function MarkdownText({ markdown }: { markdown: string }): ReactElement {
  return (
    <Markdown rules={RULES} style={useStyles()} mergeStyle={false}>
      {markdown}
    </Markdown>
  );
}

const useStyles = createStylesHook(palette => ({
  body: { gap: SPACE.md },
  paragraph: {},
  heading2: { marginTop: SPACE.md },
  bullet_list: { gap: SPACE.sm },
  ordered_list: { gap: SPACE.sm },
  list_item: { flexDirection: 'row', gap: SPACE.sm, paddingLeft: SPACE.xs },
  blockquote: {
    padding: SPACE.md,
    borderRadius: RADIUS.field,
    backgroundColor: palette.tones.accent.tint,
  },
}));
