import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Badge} from '../../../components/atoms/Badge';
import {Button} from '../../../components/atoms/Button';
import {Card} from '../../../components/atoms/Card';
import {IconTile} from '../../../components/atoms/IconTile';
import {ItemTile} from '../../../components/atoms/ItemTile';
import {Column, Row} from '../../../components/atoms/Layout';
import {Text} from '../../../components/atoms/Text';
import {ButtonRow} from '../../../components/molecules/ButtonRow';
import {SeePlansButton} from '../../../components/molecules/SeePlansButton';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {useSyncStatus} from '../../../hooks/useSyncStatus';
import {getErrorCodeMessage} from '../../../i18n/errorMessages';
import {selectAttemptItem} from '../../../store/attemptItemsSlice';
import {useAppSelector} from '../../../store/hooks';
import {selectGroupEntries} from '../../../store/syncQueueSlice';
import {joinDetails} from '../../../utils/joinDetails';
import {countEntriesByKind, getGroupStatus} from '../groupSummary';
import {DiscardButton} from './DiscardButton';

const BADGES_BY_STATUS = {
  waiting: {icon: Clock, tone: 'neutral'},
  sending: {icon: CloudUpload, tone: 'info'},
  retrying: {icon: RefreshCw, tone: 'warning'},
  refused: {icon: CircleAlert, tone: 'error'},
} as const;

export function UnsentGroupCard({groupId}: {groupId: string}): ReactElement {
  const {t} = useTranslation(['offline', 'common']);
  const entries = useAppSelector(state => selectGroupEntries(state, groupId));
  const item = useAppSelector(state => selectAttemptItem(state, groupId));
  const {refusalCode, retry} = useSyncStatus(groupId);
  const status = getGroupStatus(entries, useIsOnline());
  const isPlanRequired = refusalCode === 'plan_required';
  const contents = joinDetails(
    ...countEntriesByKind(entries).map(([kind, count]) => t(`unsent.kinds.${kind}`, {count})),
  );

  return (
    <Card gap="md">
      <Row gap="md" align="flex-start">
        {item ? <ItemTile item={item} /> : <IconTile icon={CloudUpload} tone="info" />}
        <Column flex={1} gap="xs">
          <Text variant="label">{item?.title ?? contents}</Text>
          <Row gap="sm" wrap>
            <Badge label={t(`unsent.status.${status}`)} {...BADGES_BY_STATUS[status]} />
            {item && (
              <Text variant="caption" color="textSecondary">
                {contents}
              </Text>
            )}
          </Row>
        </Column>
      </Row>
      {(status === 'refused' || status === 'retrying') && (
        <>
          <Text color="textSecondary">
            {refusalCode === null ? t('unsent.retrying') : getErrorCodeMessage(refusalCode)}
          </Text>
          {isPlanRequired && <SeePlansButton />}
          <ButtonRow>
            {status === 'refused' && <DiscardButton groupId={groupId} />}
            <Button
              label={t('common:actions.retry')}
              variant={isPlanRequired ? 'secondary' : 'primary'}
              size="medium"
              onPress={retry}
            />
          </ButtonRow>
        </>
      )}
    </Card>
  );
}
