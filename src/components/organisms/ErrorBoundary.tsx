import {Component, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {createStyles} from '../../theme/createStyles';
import {EmptyState} from '../molecules/EmptyState';

type ErrorBoundaryProps = {onError: (error: Error) => void; children: ReactNode};
type ErrorBoundaryState = {hasError: boolean};

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state = {hasError: false};

  static getDerivedStateFromError(): ErrorBoundaryState {
    return {hasError: true};
  }

  override componentDidCatch(error: Error): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    if (this.state.hasError) {
      return <CrashFallback onRetry={() => this.setState({hasError: false})} />;
    }
    return this.props.children;
  }
}

function CrashFallback({onRetry}: {onRetry: () => void}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <EmptyState
        illustration="error"
        title={t('states.crash.title')}
        message={t('states.crash.message')}
        action={{label: t('actions.retry'), onPress: onRetry}}
      />
    </View>
  );
}

const useStyles = createStyles(({colors, spacing}) => ({
  container: {flex: 1, padding: spacing.gutter, backgroundColor: colors.background},
}));
