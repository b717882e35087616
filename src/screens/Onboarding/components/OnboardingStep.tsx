import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Column} from '../../../components/atoms/Layout';
import {Text} from '../../../components/atoms/Text';
import {StackScreen, type StackScreenProps} from '../../../components/templates/StackScreen';
import {createStyles} from '../../../theme/createStyles';

const STEP_COUNT = 3;

type OnboardingStepProps = Pick<StackScreenProps, 'actions' | 'children' | 'footer'> & {
  stepNumber: number;
  heading: string;
  message: string;
};

export function OnboardingStep({
  stepNumber,
  heading,
  message,
  children,
  ...screenProps
}: OnboardingStepProps): ReactElement {
  const {t} = useTranslation('auth');
  const styles = useStyles();
  return (
    <StackScreen
      title={t('onboarding.step', {number: stepNumber, total: STEP_COUNT})}
      progress={stepNumber / STEP_COUNT}
      backIcon={stepNumber === 1 ? 'none' : 'back'}
      {...screenProps}
    >
      <Column gap="sm" style={styles.introduction}>
        <Text role="heading" variant="title">
          {heading}
        </Text>
        <Text color="textSecondary">{message}</Text>
      </Column>
      {children}
    </StackScreen>
  );
}

const useStyles = createStyles(({spacing}) => ({
  introduction: {paddingTop: spacing.sm, paddingBottom: spacing.xs},
}));
