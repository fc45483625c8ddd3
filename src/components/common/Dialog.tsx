import type { PropsWithChildren, ReactElement } from 'react';
import { Animated, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEntranceAnimation } from '../../hooks/useAnimation';
import { RADIUS, SPACE } from '../../theme/metrics';
import { createStylesHook } from '../../theme/ThemeContext';
import { AppModal } from './AppModal';
import { AppText, Heading } from './AppText';
import { IconDisc, type TonedIcon } from './IconDisc';
import { Overlay } from './Overlay';
import { ModalToastOutlet } from './ToastOutlet';

interface Props extends TonedIcon, PropsWithChildren {
  title: string;
  message: string;
  /** Aligns the dialog to the top, because Android may not report the keyboard inside a Modal. */
  hasTextField?: boolean;
  /** Called for the backdrop and Android Back. It must be the choice that loses nothing. */
  onClose(): void;
}

export function Dialog({
  icon,
  tone,
  title,
  message,
  hasTextField,
  onClose,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const translateY = useEntranceAnimation(SPACE.lg, 0);
  return (
    <AppModal label={title} onClose={onClose}>
      <Overlay toastOutlet={<ModalToastOutlet />} onBackdropPress={onClose}>
        <View
          style={[
            styles.container,
            hasTextField && styles.topAligned,
            { paddingBottom: bottom + SPACE.lg },
          ]}
        >
          <Animated.View style={[styles.dialog, { transform: [{ translateY }] }]}>
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              <View style={styles.summary}>
                <IconDisc icon={icon} tone={tone} size={60} />
                <Heading preset="title" isCentered>
                  {title}
                </Heading>
                <AppText isSecondary isCentered>
                  {message}
                </AppText>
              </View>
              {children}
            </ScrollView>
          </Animated.View>
        </View>
      </Overlay>
    </AppModal>
  );
}

const useStyles = createStylesHook(palette => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.xxl,
    pointerEvents: 'box-none',
  },
  topAligned: { justifyContent: 'flex-start' },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 400,
    borderRadius: RADIUS.dialog,
    backgroundColor: palette.card,
    overflow: 'hidden',
  },
  content: { gap: SPACE.sm, padding: SPACE.xxl, paddingBottom: SPACE.lg },
  summary: { alignItems: 'center', gap: SPACE.md, marginBottom: SPACE.sm },
}));
