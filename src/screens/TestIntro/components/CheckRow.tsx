import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {Icon, type IconComponent} from '../../../components/atoms/Icon';
import {Column, Row} from '../../../components/atoms/Layout';
import {Text} from '../../../components/atoms/Text';
import type {Tone} from '../../../theme/colors';
import {sizes} from '../../../theme/metrics';

export interface CheckAppearance {
  icon: IconComponent;
  tone: Tone;
}

type CheckRowProps = CheckAppearance & {title: string; hint: string; children: ReactNode};

/** The status of a device check beside its buttons, which wrap below it on a narrow screen. */
export function CheckRow({icon, tone, title, hint, children}: CheckRowProps): ReactElement {
  return (
    <Row wrap gap="xs" justify="flex-end">
      <Row gap="md" style={styles.status}>
        <Icon icon={icon} tone={tone} size={sizes.iconLarge} />
        <Column accessible aria-live="polite" flex={1}>
          <Text variant="label">{title}</Text>
          {hint !== '' && (
            <Text variant="caption" color="textSecondary">
              {hint}
            </Text>
          )}
        </Column>
      </Row>
      <Row gap="xs">{children}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({status: {flexGrow: 1, flexBasis: 150}});
