import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset, useColumnPadding } from '../../hooks/useLayout';
import { type ContentWidth, SPACE } from '../../theme/metrics';
import { createStylesHook } from '../../theme/ThemeContext';
import { layoutStyles } from '../common/layoutStyles';
import { ScreenToastOutlet } from '../common/ToastOutlet';
import { Header, type HeaderProps } from './Header';

export interface FrameProps {
  header?: HeaderProps;
  /** Pinned to the bottom, above the keyboard. */
  footer?: ReactNode;
  /** For a screen without a footer. */
  fab?: ReactNode;
  contentWidth?: ContentWidth;
}

/** Owns a screen's insets, keyboard avoidance, header, footer, FAB and toast outlet. */
export function ScreenFrame({
  header,
  footer,
  fab,
  contentWidth,
  children,
}: PropsWithChildren<FrameProps>): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const columnPadding = useColumnPadding(contentWidth);

  return (
    // The keyboard covers the bottom inset, so the offset removes it from the padding.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      {header ? (
        <Header {...header} contentWidth={contentWidth} />
      ) : (
        <View style={{ height: top }} />
      )}
      <View role="main" style={layoutStyles.fill}>
        <View style={layoutStyles.fill}>{children}</View>
        {footer ? (
          <View style={[styles.footer, columnPadding, { paddingBottom: bottomInset + SPACE.md }]}>
            {/* Part of the layout here, so that a toast never covers a form's last control. */}
            <ScreenToastOutlet />
            {footer}
          </View>
        ) : (
          <View style={[styles.floating, columnPadding, { bottom: bottomInset + SPACE.lg }]}>
            <ScreenToastOutlet />
            {fab}
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook(palette => ({
  screen: { flex: 1, backgroundColor: palette.background },
  floating: { position: 'absolute', left: 0, right: 0, gap: SPACE.md, pointerEvents: 'box-none' },
  footer: {
    gap: SPACE.sm,
    paddingTop: SPACE.md,
    backgroundColor: palette.card,
    boxShadow: palette.barShadow,
  },
}));
