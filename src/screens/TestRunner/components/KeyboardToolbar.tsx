import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import {Row} from '../../../components/atoms/Layout';
import {TextButton} from '../../../components/atoms/TextButton';
import {createStyles} from '../../../theme/createStyles';

/** On iOS, neither a number keypad nor a multiline field has a key that closes the keyboard. */
export function KeyboardToolbar(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Row justify="flex-end" style={styles.toolbar}>
      <TextButton icon={ChevronDown} label={t('actions.done')} onPress={() => Keyboard.dismiss()} />
    </Row>
  );
}

const useStyles = createStyles(({colors, sizes, spacing}) => ({
  toolbar: {
    paddingHorizontal: spacing.gutter,
    borderTopWidth: sizes.border,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
