import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, Modal, ScrollView} from 'react-native';

import {useModalVisibility} from '../../hooks/useModalVisibility';
import {createStyles} from '../../theme/createStyles';
import {Button} from '../atoms/Button';
import {Card} from '../atoms/Card';
import {FadeIn} from '../atoms/FadeIn';
import type {IconComponent} from '../atoms/Icon';
import {IconTile} from '../atoms/IconTile';
import {Column} from '../atoms/Layout';
import {Text} from '../atoms/Text';

export type DialogProps = {
  isVisible: boolean;
  icon?: IconComponent;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  isConfirmDisabled?: boolean;
  onConfirm: () => void;
  /** Without it the dialog has a single button. */
  onCancel?: () => void;
  children?: ReactNode;
};

export function Dialog({isVisible, ...props}: DialogProps): ReactElement | null {
  const {title, isLoading, onCancel} = props;
  const styles = useStyles();
  const isModalVisible = useModalVisibility(isVisible);
  if (!isModalVisible) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => !isLoading && onCancel?.()}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <FadeIn style={styles.container}>
            <DialogCard {...props} />
          </FadeIn>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

function DialogCard({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading = false,
  isConfirmDisabled,
  onConfirm,
  onCancel,
  children,
}: Omit<DialogProps, 'isVisible'>) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Card padding="xl" gap="lg" style={styles.card}>
      {icon && <IconTile icon={icon} tone={isDestructive ? 'error' : 'accent'} />}
      <Column gap="sm">
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {message !== undefined && <Text color="textSecondary">{message}</Text>}
      </Column>
      {children}
      <Column gap="sm">
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          isLoading={isLoading}
          isDisabled={isConfirmDisabled}
          onPress={onConfirm}
        />
        {onCancel && (
          <Button
            label={cancelLabel ?? t('actions.cancel')}
            variant="secondary"
            isDisabled={isLoading}
            onPress={onCancel}
          />
        )}
      </Column>
    </Card>
  );
}

const useStyles = createStyles(({colors, radii, shadows, spacing}) => ({
  scrim: {flex: 1, backgroundColor: colors.scrim},
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.gutter,
    paddingVertical: 2 * spacing.xxl,
  },
  container: {width: '100%', maxWidth: 342},
  card: {borderRadius: radii.sheet, boxShadow: shadows.floating},
}));
