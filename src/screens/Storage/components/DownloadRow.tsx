import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Card} from '../../../components/atoms/Card';
import {IconButton} from '../../../components/atoms/IconButton';
import {ItemTile} from '../../../components/atoms/ItemTile';
import {Column, Row} from '../../../components/atoms/Layout';
import {ListRow} from '../../../components/molecules/ListRow';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {getItemRouteName} from '../../../navigation/itemRoutes';
import type {Download} from '../../../store/downloadsSlice';
import {createStyles} from '../../../theme/createStyles';
import {formatByteCount} from '../../../utils/formatByteCount';
import {joinDetails} from '../../../utils/joinDetails';

type DownloadRowProps = {download: Download; onRemove: () => void};

export function DownloadRow({download, onRemove}: DownloadRowProps): ReactElement {
  const {t} = useTranslation(['offline', 'common']);
  const navigation = useAppNavigation();
  const styles = useStyles();
  const {itemId, title, kind, byteCount} = download;
  return (
    <Card padding="none">
      <Row style={styles.row}>
        <Column flex={1}>
          <ListRow
            title={title}
            subtitle={joinDetails(t(`common:itemKind.${kind}`), formatByteCount(byteCount))}
            leading={<ItemTile item={download} />}
            trailing={null}
            onPress={() => navigation.navigate(getItemRouteName(download), {itemId})}
          />
        </Column>
        <IconButton icon={Trash} label={t('storage.removeItem', {title})} onPress={onRemove} />
      </Row>
    </Card>
  );
}

const useStyles = createStyles(({spacing}) => ({row: {paddingRight: spacing.md}}));
