import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useDraftPreview} from '../../api/editorItems';
import type {Schemas} from '../../api/types';
import {Button} from '../../components/atoms/Button';
import {ButtonRow} from '../../components/molecules/ButtonRow';
import {SkeletonCard} from '../../components/molecules/SkeletonCard';
import {StatusPill} from '../../components/molecules/StatusPill';
import {QueryFallback} from '../../components/organisms/QueryView';
import {StackScreen} from '../../components/templates/StackScreen';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import type {RootScreenProps} from '../../navigation/types';
import {getTestPages, type TestPage} from '../../utils/testPages';
import {ItemPreview} from './components/ItemPreview';
import {QuestionPreview} from './components/QuestionPreview';
import {useDraft} from './hooks/useDraft';

export function EditorPreviewScreen({route}: RootScreenProps<'EditorPreview'>): ReactElement {
  const {itemId, path} = route.params;
  const {t} = useTranslation('editor');
  const query = useDraftPreview(itemId, useDraft(itemId).root?.value);
  return query.data ? (
    <PreviewPages item={query.data} path={path} />
  ) : (
    <StackScreen title={t('preview.title')} backIcon="close">
      <QueryFallback query={query} skeleton={<SkeletonCard lineCount={8} />} />
    </StackScreen>
  );
}

function getQuestionPath({partId, part, question}: TestPage): string {
  const [sectionIndex, partIndex] = partId.split('.');
  return `sections.${sectionIndex}.parts.${partIndex}.questions.${part.questions.indexOf(question)}`;
}

/** The first page is the item with its material, and each further page is a question. */
function PreviewPages({item, path}: {item: Schemas['ItemDetail']; path?: string}) {
  const {t} = useTranslation(['editor', 'common']);
  const navigation = useAppNavigation();
  const questionPages = getTestPages(item.sections);
  const [pageIndex, setPageIndex] = useState(
    () => questionPages.findIndex(page => `${getQuestionPath(page)}.`.startsWith(`${path}.`)) + 1,
  );
  const page = questionPages[pageIndex - 1];
  const section = page && item.sections[page.sectionIndex];
  const isLast = pageIndex === questionPages.length;
  const footer = (
    <ButtonRow>
      {pageIndex > 0 && (
        <Button
          variant="secondary"
          label={t('common:actions.previous')}
          onPress={() => setPageIndex(pageIndex - 1)}
        />
      )}
      <Button
        label={t(`common:actions.${isLast ? 'done' : 'next'}`)}
        onPress={isLast ? navigation.goBack : () => setPageIndex(pageIndex + 1)}
      />
    </ButtonRow>
  );
  return (
    <StackScreen
      key={pageIndex}
      title={t('preview.title')}
      backIcon="close"
      body={page ? 'bare' : 'fixed'}
      footer={footer}
      actions={
        page && (
          <StatusPill
            label={t('preview.position', {number: pageIndex, total: questionPages.length})}
          />
        )
      }
    >
      {page && section ? (
        <QuestionPreview item={item} page={page} section={section.section} />
      ) : (
        <ItemPreview item={item} />
      )}
    </StackScreen>
  );
}
