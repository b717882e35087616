import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '../../../api/types';
import {Button} from '../../../components/atoms/Button';
import {ButtonRow} from '../../../components/molecules/ButtonRow';
import type {ItemWorkflow} from '../hooks/useItemWorkflow';

interface ItemFooterProps {
  item: Schemas['EditorItem'] | undefined;
  hasDraft: boolean;
  workflow: ItemWorkflow;
}

export function ItemFooter({item, hasDraft, workflow}: ItemFooterProps): ReactElement {
  const {t} = useTranslation('editor');
  const {pendingAction} = workflow;
  if (workflow.conflictLabels.length > 0) {
    return <Button label={t('conflict.action')} onPress={() => workflow.setOverlay('conflict')} />;
  }
  const isSaving = pendingAction === 'save';
  const isChangingStatus = pendingAction !== undefined && !isSaving;
  const isLive = item?.status === 'published' && !item.hasUnpublishedChanges && !hasDraft;
  return (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('actions.save')}
        isLoading={isSaving}
        isDisabled={!hasDraft || isChangingStatus}
        onPress={() => workflow.runAction({type: 'save'})}
      />
      <Button
        label={t('actions.publish')}
        isLoading={isChangingStatus}
        isDisabled={isLive || isSaving}
        onPress={workflow.startPublishing}
      />
    </ButtonRow>
  );
}
