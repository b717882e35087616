import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Undo from 'lucide-react-native/icons/undo-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Text} from '../../../components/atoms/Text';
import {ListGroup} from '../../../components/molecules/ListGroup';
import {ListRow} from '../../../components/molecules/ListRow';
import {BottomSheet} from '../../../components/organisms/BottomSheet';
import type {ItemWorkflow} from '../hooks/useItemWorkflow';

export function ConflictSheet({workflow}: {workflow: ItemWorkflow}): ReactElement {
  const {t} = useTranslation('editor', {keyPrefix: 'conflict'});
  return (
    <BottomSheet isVisible title={t('action')} onClose={() => workflow.setOverlay(null)}>
      <Text color="textSecondary">
        {t('differences', {fields: workflow.conflictLabels.join(', ')})}
      </Text>
      <ListGroup>
        <ListRow
          icon={Copy}
          tone="accent"
          title={t('both.title')}
          subtitle={t('both.message')}
          onPress={workflow.moveDraftToCopy}
        />
        <ListRow
          icon={Pencil}
          title={t('mine.title')}
          subtitle={t('mine.message')}
          onPress={workflow.rebaseDraft}
        />
        <ListRow
          icon={Undo}
          title={t('theirs.title')}
          subtitle={t('theirs.message')}
          onPress={() => workflow.setOverlay('discard')}
        />
      </ListGroup>
    </BottomSheet>
  );
}
