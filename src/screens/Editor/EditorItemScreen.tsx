import Ellipsis from 'lucide-react-native/icons/ellipsis';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {IconButton} from '../../components/atoms/IconButton';
import {Skeleton} from '../../components/atoms/Skeleton';
import {Notice} from '../../components/molecules/Notice';
import {SkeletonList} from '../../components/molecules/SkeletonList';
import {QueryFallback} from '../../components/organisms/QueryView';
import {StackScreen} from '../../components/templates/StackScreen';
import type {RootScreenProps} from '../../navigation/types';
import {ConflictSheet} from './components/ConflictSheet';
import {ItemFooter} from './components/ItemFooter';
import {ItemMenu} from './components/ItemMenu';
import {ItemStatusCard} from './components/ItemStatusCard';
import {PreviewButton} from './components/PreviewButton';
import {ProblemsSheet} from './components/ProblemsSheet';
import {PublishSheet} from './components/PublishSheet';
import {FormContext, useFormItem} from './fields/FormContext';
import {FormScreen, type RevealTarget} from './fields/FormScreen';
import {ItemForm} from './forms/ItemForm';
import {type DraftState, useDraft} from './hooks/useDraft';
import {useItemWorkflow} from './hooks/useItemWorkflow';
import {formatItemKind} from './model/itemTemplates';
import {listProblems} from './model/problems';

const STATUS_CARD_HEIGHT = 78;

export function EditorItemScreen({route}: RootScreenProps<'EditorItem'>): ReactElement {
  const {itemId, releaseDate} = route.params;
  const {root, draft, query} = useDraft(itemId);
  if (!root) {
    const skeleton = (
      <>
        <Skeleton height={STATUS_CARD_HEIGHT} radius="hero" />
        <SkeletonList />
      </>
    );
    return (
      <StackScreen>
        <QueryFallback query={query} skeleton={skeleton} />
      </StackScreen>
    );
  }
  return (
    <FormContext value={{itemId, root}}>
      <ItemEditor draft={draft} query={query} releaseDate={releaseDate} />
    </FormContext>
  );
}

function ItemEditor({
  draft,
  query,
  releaseDate,
}: Omit<DraftState, 'root'> & {releaseDate?: string}) {
  const {t} = useTranslation('editor');
  const {root} = useFormItem();
  const workflow = useItemWorkflow({draft, query});
  const [revealTarget, setRevealTarget] = useState<RevealTarget>();
  const {overlay, setOverlay} = workflow;
  const closeOverlay = () => setOverlay(null);
  const status = {item: query.data, hasDraft: draft !== undefined};
  const actions = (
    <>
      <PreviewButton />
      <IconButton icon={Ellipsis} label={t('actions.more')} onPress={() => setOverlay('menu')} />
    </>
  );
  return (
    <>
      <FormScreen
        title={formatItemKind(root.value)}
        revealTarget={revealTarget}
        actions={actions}
        footer={<ItemFooter {...status} workflow={workflow} />}
      >
        <ItemStatusCard {...status} document={root.value} />
        {workflow.conflictLabels.length > 0 && (
          <Notice tone="warning" title={t('conflict.title')} message={t('conflict.message')} />
        )}
        {root.errors.length > 0 && (
          <Notice
            tone="error"
            title={t('problems.title', {count: listProblems(root.errors).length})}
            message={t('problems.message')}
            action={{label: t('problems.show'), onPress: () => setOverlay('problems')}}
          />
        )}
        <ItemForm field={root} />
      </FormScreen>
      <ItemMenu {...status} workflow={workflow} />
      {overlay === 'conflict' && <ConflictSheet workflow={workflow} />}
      {overlay === 'problems' && (
        <ProblemsSheet onReveal={setRevealTarget} onClose={closeOverlay} />
      )}
      {overlay === 'publish' && (
        <PublishSheet
          item={query.data}
          releaseDate={releaseDate}
          onAction={workflow.runAction}
          onClose={closeOverlay}
        />
      )}
    </>
  );
}
