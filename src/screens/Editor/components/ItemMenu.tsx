import Archive from 'lucide-react-native/icons/archive';
import Calendar from 'lucide-react-native/icons/calendar';
import Copy from 'lucide-react-native/icons/copy';
import Undo from 'lucide-react-native/icons/undo-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '../../../api/types';
import {ListGroup} from '../../../components/molecules/ListGroup';
import {ListRow} from '../../../components/molecules/ListRow';
import {BottomSheet} from '../../../components/organisms/BottomSheet';
import {Dialog} from '../../../components/organisms/Dialog';
import type {ItemWorkflow} from '../hooks/useItemWorkflow';

interface ItemMenuProps {
  item: Schemas['EditorItem'] | undefined;
  hasDraft: boolean;
  workflow: ItemWorkflow;
}

/** The item's secondary actions, and the confirmation of the destructive ones. */
export function ItemMenu({item, hasDraft, workflow}: ItemMenuProps): ReactElement {
  const {t} = useTranslation('editor');
  const {overlay, setOverlay, runAction} = workflow;
  if (overlay === 'discard' || overlay === 'retire') {
    return (
      <Dialog
        isVisible
        isDestructive
        icon={overlay === 'retire' ? Archive : Undo}
        title={t(`menu.${overlay}.title`)}
        message={t(
          overlay === 'retire' && !item?.publishedAt
            ? 'menu.retire.draftMessage'
            : `menu.${overlay}.message`,
        )}
        confirmLabel={t(`menu.${overlay}.action`)}
        onConfirm={overlay === 'retire' ? () => runAction({type: 'retire'}) : workflow.discardDraft}
        onCancel={() => setOverlay(null)}
      />
    );
  }
  return (
    <BottomSheet
      isVisible={overlay === 'menu'}
      title={t('actions.more')}
      onClose={() => setOverlay(null)}
    >
      <ListGroup>
        <ListRow icon={Copy} title={t('menu.copy')} onPress={workflow.copyItem} />
        {item?.scheduledAt && (
          <ListRow
            icon={Calendar}
            title={t('menu.unschedule')}
            onPress={() => runAction({type: 'unschedule'})}
          />
        )}
        {hasDraft && (
          <ListRow
            isDestructive
            icon={Undo}
            title={t('menu.discard.action')}
            onPress={() => setOverlay('discard')}
          />
        )}
        {item && item.status !== 'retired' && (
          <ListRow
            isDestructive
            icon={Archive}
            title={t('menu.retire.action')}
            onPress={() => setOverlay('retire')}
          />
        )}
      </ListGroup>
    </BottomSheet>
  );
}
