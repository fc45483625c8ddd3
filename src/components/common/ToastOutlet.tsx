import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { type ReactElement, useContext, useEffect } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { type Toast, useToast, useToastState } from '../../contexts/ToastContext';
import { useEntranceAnimation } from '../../hooks/useAnimation';
import { RADIUS, SPACE } from '../../theme/metrics';
import { usePalette } from '../../theme/ThemeContext';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

function ToastView({ toast }: { toast: Toast }): ReactElement {
  const { dismissToast } = useToast();
  const palette = usePalette();
  const translateY = useEntranceAnimation(SPACE.md, 0);
  const { action, isError } = toast;
  const tone = isError ? 'danger' : 'accent';
  const { foreground, tint } = palette.tones[tone];

  function handleActionPress(): void {
    dismissToast(toast.id);
    action?.onPress();
  }

  return (
    <Animated.View
      style={[
        styles.toast,
        !action && styles.nonInteractive,
        { backgroundColor: tint, borderColor: foreground, transform: [{ translateY }] },
      ]}
    >
      <Icon name={isError ? 'alert-circle-outline' : 'check-circle-outline'} color={foreground} />
      <AppText role="alert" preset="label" style={styles.message}>
        {toast.message}
      </AppText>
      {action && (
        <Button
          label={action.label}
          variant="text"
          tone={tone}
          isCompact
          onPress={handleActionPress}
        />
      )}
    </Animated.View>
  );
}

function ToastList(): ReactElement | null {
  const { toasts } = useToastState();
  if (toasts.length === 0) {
    return null;
  }
  return (
    <View style={styles.list}>
      {toasts.map(toast => (
        <ToastView key={toast.id} toast={toast} />
      ))}
    </View>
  );
}

function FocusedToastList(): ReactElement | null {
  return useIsFocused() ? <ToastList /> : null;
}

// On iOS a modal covers the root view, so each screen and modal has an outlet and the topmost draws.

export function ScreenToastOutlet(): ReactElement | null {
  const { openModalCount } = useToastState();
  const isInNavigator = useContext(NavigationContext) !== undefined;
  if (openModalCount > 0) {
    return null;
  }
  return isInNavigator ? <FocusedToastList /> : <ToastList />;
}

export function ModalToastOutlet(): ReactElement {
  const { registerModal } = useToast();
  useEffect(() => registerModal(), [registerModal]);
  return <ToastList />;
}

const styles = StyleSheet.create({
  list: { gap: SPACE.sm, pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 480,
    minHeight: 52,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.xs,
    borderWidth: 1,
    borderRadius: RADIUS.button,
  },
  nonInteractive: { pointerEvents: 'none' },
  message: { flex: 1, padding: SPACE.md },
});
