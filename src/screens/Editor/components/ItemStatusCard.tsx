import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '../../../api/types';
import {Badge} from '../../../components/atoms/Badge';
import {HeroCard} from '../../../components/atoms/HeroCard';
import {ItemTile} from '../../../components/atoms/ItemTile';
import {Column, Row} from '../../../components/atoms/Layout';
import {Text} from '../../../components/atoms/Text';
import {SurfaceProvider} from '../../../theme/ThemeProvider';
import {formatDate, formatTime} from '../../../utils/formatDate';

interface ItemStatusCardProps {
  document: Schemas['ItemDocument'];
  item: Schemas['EditorItem'] | undefined;
  hasDraft: boolean;
}

export function ItemStatusCard({document, item, hasDraft}: ItemStatusCardProps): ReactElement {
  const {t} = useTranslation('editor');
  const status = item?.scheduledAt ? 'scheduled' : (item?.status ?? 'draft');

  function describeState() {
    if (!item) {
      return t('state.new');
    }
    const instant = item.scheduledAt ?? item.publishedAt ?? item.updatedAt;
    const values = {date: formatDate(instant), time: formatTime(instant)};
    if (hasDraft) {
      return status === 'scheduled' ? t('state.scheduledUnsaved', values) : t('state.unsaved');
    }
    return status === 'published' && item.hasUnpublishedChanges
      ? t('state.unpublished')
      : t(`state.${status}`, values);
  }

  return (
    <HeroCard padding="lg">
      <Row gap="md">
        <SurfaceProvider surface="page">
          <ItemTile item={document} />
        </SurfaceProvider>
        <Column flex={1} gap="xxs">
          <Row wrap gap="sm">
            <Text role="heading" variant="heading">
              {t(`status.${status}`)}
            </Text>
            {hasDraft && <Badge label={t('list.unsaved')} />}
          </Row>
          <Text variant="caption" color="textSecondary">
            {describeState()}
          </Text>
        </Column>
      </Row>
    </HeroCard>
  );
}
