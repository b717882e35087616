import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';

import {useAnnouncement} from '../../hooks/useAnnouncement';
import {Button, type ButtonAction} from '../atoms/Button';
import {Card} from '../atoms/Card';
import {Icon, type IconComponent} from '../atoms/Icon';
import {Column, Row} from '../atoms/Layout';
import {Text} from '../atoms/Text';

const ICONS_BY_TONE = {
  info: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  error: CircleAlert,
  neutral: Info,
};

type NoticeProps = {
  tone?: keyof typeof ICONS_BY_TONE;
  icon?: IconComponent;
  title?: string;
  message: string;
  action?: ButtonAction;
};

export function Notice({tone = 'info', icon, title, message, action}: NoticeProps): ReactElement {
  const isAlert = tone === 'error' || tone === 'warning';
  useAnnouncement(isAlert ? (title ?? message) : undefined);
  return (
    <Card tone={tone} padding="md" role={isAlert ? 'alert' : undefined} aria-live="polite">
      <Row gap="sm" align="flex-start">
        <Icon icon={icon ?? ICONS_BY_TONE[tone]} tone={tone} />
        <Column flex={1} gap="xxs">
          {title !== undefined && (
            <Text variant="labelSmall" tone={tone}>
              {title}
            </Text>
          )}
          <Text variant="labelSmall" weight="regular">
            {message}
          </Text>
          {action && (
            <Row>
              <Button variant="inverse" size="small" {...action} />
            </Row>
          )}
        </Column>
      </Row>
    </Card>
  );
}
