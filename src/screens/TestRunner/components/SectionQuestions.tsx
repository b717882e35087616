import SkipForward from 'lucide-react-native/icons/skip-forward';
import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {Dialog} from '../../../components/organisms/Dialog';
import {getSectionPages} from '../../../utils/testPages';
import {usePageNavigation} from '../hooks/usePageNavigation';
import {useRunner} from '../RunnerContext';
import {NotesSheet} from './NotesSheet';
import {QuestionGridSheet} from './QuestionGridSheet';
import {SpeakingPage} from './SpeakingPage';
import {WrittenPages} from './WrittenPages';

export function SectionQuestions(): ReactElement {
  const {t} = useTranslation('tests', {keyPrefix: 'runner.skipWarning'});
  const {section, session} = useRunner();
  const {sectionIndex, pageIndex} = session;
  const pages = useMemo(() => getSectionPages(section, sectionIndex), [section, sectionIndex]);
  const page = pages[pageIndex];
  if (page === undefined) {
    throw new Error(`pageIndex=${pageIndex} is out of range for pageCount=${pages.length}`);
  }
  const navigation = usePageNavigation(page, pages.length);
  const {overlay} = navigation;
  const closeOverlay = () => navigation.setOverlay(null);
  const pageProps = {page, pages, navigation};
  return (
    <>
      {page.question.type === 'speaking' ? (
        <SpeakingPage key={page.question.id} {...pageProps} />
      ) : (
        <WrittenPages {...pageProps} />
      )}
      {(overlay === 'grid' || overlay === 'finishWarning') && <QuestionGridSheet {...pageProps} />}
      {overlay === 'notes' && <NotesSheet onClose={closeOverlay} />}
      <Dialog
        isVisible={overlay === 'skipWarning'}
        icon={SkipForward}
        title={t('title')}
        message={t('message')}
        confirmLabel={t('confirm')}
        cancelLabel={t('cancel')}
        onConfirm={navigation.leavePage}
        onCancel={closeOverlay}
      />
    </>
  );
}
