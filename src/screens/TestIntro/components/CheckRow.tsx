import type {ReactElement, ReactNode} from 'react';

import {Icon, type IconComponent} from '../../../components/atoms/Icon';
import {Column, Row} from '../../../components/atoms/Layout';
import {Text} from '../../../components/atoms/Text';
import {useWindowClass} from '../../../hooks/useWindowClass';
import type {Tone} from '../../../theme/colors';
import {sizes} from '../../../theme/metrics';

export interface CheckAppearance {
  icon: IconComponent;
  tone: Tone;
}

type CheckRowProps = CheckAppearance & {title: string; hint: string; children: ReactNode};

/** The status of a device check beside its buttons, which move below it on a narrow screen. */
export function CheckRow({icon, tone, title, hint, children}: CheckRowProps): ReactElement {
  const {isNarrow} = useWindowClass();
  const actions = <Row gap="xs">{children}</Row>;
  return (
    <Row gap="md" align={isNarrow ? 'flex-start' : 'center'}>
      <Icon icon={icon} tone={tone} size={sizes.iconLarge} />
      <Column flex={1} gap="xs">
        <Column accessible aria-live="polite">
          <Text variant="label">{title}</Text>
          {hint !== '' && (
            <Text variant="caption" color="textSecondary">
              {hint}
            </Text>
          )}
        </Column>
        {isNarrow && actions}
      </Column>
      {!isNarrow && actions}
    </Row>
  );
}
