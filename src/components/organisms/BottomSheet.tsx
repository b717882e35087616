import X from 'lucide-react-native/icons/x';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useIsKeyboardVisible} from '../../hooks/useIsKeyboardVisible';
import {useModalVisibility} from '../../hooks/useModalVisibility';
import {useSheetTransition} from '../../hooks/useSheetTransition';
import {createStyles} from '../../theme/createStyles';
import {spacing} from '../../theme/metrics';
import {SurfaceProvider} from '../../theme/ThemeProvider';
import {IconButton} from '../atoms/IconButton';
import {Column, Row} from '../atoms/Layout';
import {Text} from '../atoms/Text';

type BottomSheetProps = {
  isVisible: boolean;
  title: string;
  /** Replaces the visible title; `title` remains the accessible name. */
  header?: ReactNode;
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** Set to false when the content is a list that scrolls by itself. */
  isScrollable?: boolean;
  onClose: () => void;
  children: ReactNode;
};

export function BottomSheet({isVisible, ...props}: BottomSheetProps): ReactElement | null {
  const isModalVisible = useModalVisibility(isVisible);
  if (!isModalVisible) {
    return null;
  }
  return (
    <SurfaceProvider surface="page">
      <SheetModal {...props} />
    </SurfaceProvider>
  );
}

function SheetModal({
  title,
  header,
  footer,
  isScrollable = true,
  onClose,
  children,
}: Omit<BottomSheetProps, 'isVisible'>) {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {translateY, scrimOpacity, panHandlers, dismissSheet} = useSheetTransition(onClose);
  const bottomInset = useIsKeyboardVisible() ? 0 : insets.bottom;
  const sheetStyle = {
    paddingBottom: Math.max(bottomInset, spacing.lg),
    transform: [{translateY}],
  };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={dismissSheet}
    >
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, {opacity: scrimOpacity}]}>
        <Pressable tabIndex={-1} style={styles.scrim} onPress={dismissSheet} />
      </Animated.View>
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <Animated.View style={[styles.sheet, sheetStyle]} onAccessibilityEscape={dismissSheet}>
          <View {...panHandlers} style={styles.header}>
            <View style={styles.handle} />
            <Row gap="sm">
              <Column flex={1}>
                {header ?? (
                  <Text role="heading" variant="heading">
                    {title}
                  </Text>
                )}
              </Column>
              <IconButton icon={X} label={t('actions.close')} onPress={dismissSheet} />
            </Row>
          </View>
          {isScrollable ? (
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.content, styles.fixedContent]}>{children}</View>
          )}
          {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyles(({colors, radii, sizes}) => ({
  scrim: {flex: 1, backgroundColor: colors.scrim},
  container: {flex: 1, justifyContent: 'flex-end', paddingTop: 64, pointerEvents: 'box-none'},
  sheet: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  header: {gap: spacing.xs, paddingHorizontal: 20, paddingVertical: spacing.sm},
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: radii.capsule,
    backgroundColor: colors.borderStrong,
  },
  content: {gap: spacing.md, paddingHorizontal: 20, paddingVertical: spacing.xs},
  fixedContent: {flexShrink: 1},
  footer: {gap: spacing.sm, paddingHorizontal: 20, paddingTop: spacing.md},
}));
