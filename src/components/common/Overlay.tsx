import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { Animated, KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEntranceAnimation } from '../../hooks/useAnimation';
import { SPACE } from '../../theme/metrics';
import { FIXED_COLORS } from '../../theme/palette';
import { DoubleTapGuard } from './DoubleTapGuard';
import { layoutStyles } from './layoutStyles';

type Props = PropsWithChildren<{ toastOutlet: ReactNode; onBackdropPress(): void }>;

/** The backdrop, top inset and keyboard avoidance shared by dialogs and sheets. */
export function Overlay({ toastOutlet, onBackdropPress, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const opacity = useEntranceAnimation(0, 1);
  const top = insets.top + SPACE.lg;
  return (
    <View collapsable={false} style={layoutStyles.fill} onAccessibilityEscape={onBackdropPress}>
      <Animated.View style={[styles.backdrop, { opacity }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onBackdropPress} style={layoutStyles.fill} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[
          styles.content,
          { paddingTop: top, paddingLeft: insets.left, paddingRight: insets.right },
        ]}
      >
        {children}
      </KeyboardAvoidingView>
      <View style={[styles.toasts, { top }]}>{toastOutlet}</View>
      <DoubleTapGuard />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: FIXED_COLORS.scrim },
  content: { flex: 1, pointerEvents: 'box-none' },
  toasts: { position: 'absolute', left: SPACE.lg, right: SPACE.lg, pointerEvents: 'box-none' },
});
