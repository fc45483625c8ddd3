import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  type Ref,
  useEffect,
  useRef,
} from 'react';
import { AccessibilityInfo, Animated, ScrollView, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnimation } from '../../hooks/useAnimation';
import { RADIUS, SPACE } from '../../theme/metrics';
import { createStylesHook } from '../../theme/ThemeContext';
import { Heading } from './AppText';
import { IconButton } from './IconButton';
import { layoutStyles } from './layoutStyles';
import { Overlay } from './Overlay';

interface Props extends PropsWithChildren {
  title: string;
  toastOutlet: ReactNode;
  headerAction?: ReactNode;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
  onClose(): void;
}

const ENTRANCE_OFFSET = 240;
const DISMISS_DISTANCE = 80;

export function Sheet({
  title,
  toastOutlet,
  headerAction,
  footer,
  scrollRef,
  onClose,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [translateY, animateTo] = useAnimation(ENTRANCE_OFFSET);
  useEffect(() => animateTo(0), [animateTo]);

  const titleRef = useRef<View>(null);
  useEffect(() => {
    if (titleRef.current) {
      AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
    }
  }, []);

  const dragGesture = usePanGesture({
    activeOffsetY: SPACE.md,
    onUpdate: event => translateY.setValue(Math.max(0, event.translationY)),
    onDeactivate: event => {
      // Always returns to rest, because a leave guard may keep the sheet open.
      animateTo(0);
      if (event.translationY > DISMISS_DISTANCE && !event.canceled) {
        onClose();
      }
    },
  });

  return (
    <Overlay toastOutlet={toastOutlet} onBackdropPress={onClose}>
      <Animated.View style={[styles.sheet, { paddingBottom: bottom, transform: [{ translateY }] }]}>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={styles.handle} />
            <View style={styles.header}>
              <View style={[layoutStyles.splitRow, layoutStyles.fill]}>
                <View ref={titleRef} accessible tabIndex={-1} style={layoutStyles.shrink}>
                  <Heading preset="title">{title}</Heading>
                </View>
                {headerAction}
              </View>
              <IconButton icon="close" label="Close" tone="neutral" onPress={onClose} />
            </View>
          </View>
        </GestureDetector>
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer && <View style={styles.content}>{footer}</View>}
      </Animated.View>
    </Overlay>
  );
}

const useStyles = createStylesHook(palette => ({
  sheet: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 560,
    marginTop: 'auto',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: palette.card,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: SPACE.xs,
    marginVertical: SPACE.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.hairline,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.sm,
    paddingBottom: SPACE.xs,
  },
  content: { gap: SPACE.md, padding: SPACE.lg, paddingTop: SPACE.sm },
}));
