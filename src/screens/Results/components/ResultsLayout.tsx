import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Column} from '../../../components/atoms/Layout';
import {ScreenHeader} from '../../../components/molecules/ScreenHeader';
import {ScreenFooter} from '../../../components/templates/ScreenFooter';
import {ScreenFrame} from '../../../components/templates/ScreenFrame';
import {type RefreshHandler, useRefreshControl} from '../../../hooks/useRefreshControl';
import {useServices} from '../../../services/ServicesContext';
import {createStyles} from '../../../theme/createStyles';
import {SurfaceProvider} from '../../../theme/ThemeProvider';
import {useTheme} from '../../../theme/useTheme';

// The gradient is vertical so that its top edge matches the fixed header.
const GRADIENT_START = {x: 0.5, y: 0};
const GRADIENT_END = {x: 0.5, y: 1};

interface ResultsLayoutProps {
  title: string;
  /** Shown on the navy block, which scrolls away under the header. */
  summary: ReactNode;
  footer: ReactNode;
  onRefresh: RefreshHandler;
  children: ReactNode;
}

export function ResultsLayout({
  title,
  summary,
  footer,
  onRefresh,
  children,
}: ResultsLayoutProps): ReactElement {
  const {GradientView} = useServices();
  const {gradients} = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScreenFrame hasHeroHeader>
      <View style={[styles.header, {paddingTop: insets.top}]}>
        <SurfaceProvider surface="hero">
          <ScreenHeader title={title} backIcon="close" />
        </SurfaceProvider>
      </View>
      <ScrollView refreshControl={refreshControl}>
        <View style={styles.summary}>
          <GradientView
            colors={gradients.hero}
            start={GRADIENT_START}
            end={GRADIENT_END}
            style={StyleSheet.absoluteFill}
          />
          <SurfaceProvider surface="hero">{summary}</SurfaceProvider>
        </View>
        <Column gap="md" style={styles.content}>
          {children}
        </Column>
      </ScrollView>
      <ScreenFooter>{footer}</ScreenFooter>
    </ScreenFrame>
  );
}

const useStyles = createStyles(({gradients, radii, spacing}) => ({
  header: {backgroundColor: gradients.hero[0]},
  summary: {
    alignItems: 'center',
    gap: spacing.md,
    overflow: 'hidden',
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.xl,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
  content: {padding: spacing.gutter},
}));
