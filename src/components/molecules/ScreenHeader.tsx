import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import {type ReactElement, type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useAppNavigation} from '../../hooks/useAppNavigation';
import {createStyles} from '../../theme/createStyles';
import {sizes} from '../../theme/metrics';
import {IconButton} from '../atoms/IconButton';
import {Row} from '../atoms/Layout';
import {Text} from '../atoms/Text';

export type ScreenHeaderProps = {
  title?: string;
  backIcon?: 'back' | 'close' | 'none';
  /** Replaces the accessible name "Back" or "Close". */
  backLabel?: string;
  /** The default is `navigation.goBack`. */
  onBack?: () => void;
  actions?: ReactNode;
};

export function ScreenHeader({
  title,
  backIcon = 'back',
  backLabel,
  onBack,
  actions,
}: ScreenHeaderProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const styles = useStyles();
  const [actionsWidth, setActionsWidth] = useState<number>(sizes.touchTarget);
  return (
    <Row style={styles.header}>
      <View style={styles.side}>
        {backIcon !== 'none' && (
          <IconButton
            icon={backIcon === 'back' ? ChevronLeft : X}
            label={backLabel ?? t(`actions.${backIcon}`)}
            onPress={onBack ?? navigation.goBack}
          />
        )}
      </View>
      {/* Balances wide actions so that the title is centred, and collapses first if it is long. */}
      <View style={[styles.spacer, {width: actionsWidth - sizes.touchTarget}]} />
      <View style={styles.title}>
        {Boolean(title) && (
          <Text
            role="heading"
            variant="label"
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}
          >
            {title}
          </Text>
        )}
      </View>
      <Row
        gap="sm"
        justify="flex-end"
        style={styles.side}
        onLayout={event => setActionsWidth(event.nativeEvent.layout.width)}
      >
        {actions}
      </Row>
    </Row>
  );
}

const useStyles = createStyles(({spacing}) => ({
  header: {
    minHeight: sizes.header,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  side: {minWidth: sizes.touchTarget},
  spacer: {flexShrink: 100000},
  title: {flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm},
}));
