import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import {Fragment, type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/atoms/Button';
import {IconButton} from '../../../components/atoms/IconButton';
import {Column, Row} from '../../../components/atoms/Layout';
import {Text} from '../../../components/atoms/Text';
import {ListGroup} from '../../../components/molecules/ListGroup';
import {SwitchRow} from '../../../components/molecules/SwitchRow';
import {BottomSheet} from '../../../components/organisms/BottomSheet';
import {type GridCell, QuestionGrid} from '../../../components/organisms/question/QuestionGrid';
import {formatSectionTitle} from '../../../utils/formatSection';
import {hasMistake, type ReviewPage} from '../reviewPages';

interface ReviewFooterProps {
  pages: ReviewPage[];
  index: number;
  onIndexChange: (index: number) => void;
  onDone: () => void;
}

export function ReviewFooter({
  pages,
  index,
  onIndexChange,
  onDone,
}: ReviewFooterProps): ReactElement {
  const {t} = useTranslation(['tests', 'common']);
  const [isGridVisible, setIsGridVisible] = useState(false);
  const [isMistakesOnly, setIsMistakesOnly] = useState(false);
  const isIncluded = (page: ReviewPage) => !isMistakesOnly || hasMistake(page);
  const previousPage = pages.slice(0, index).filter(isIncluded).at(-1);
  const nextPage = pages.slice(index + 1).find(isIncluded);
  const cells = pages
    .filter(isIncluded)
    .map(page => ({...page, isCurrent: page === pages[index], onPress: () => showPage(page)}));

  function showPage(page: ReviewPage) {
    setIsGridVisible(false);
    onIndexChange(pages.indexOf(page));
  }

  return (
    <Row gap="sm">
      <IconButton
        size="large"
        icon={ChevronLeft}
        label={t('common:actions.previous')}
        isDisabled={!previousPage}
        onPress={() => previousPage && showPage(previousPage)}
      />
      <IconButton
        size="large"
        icon={LayoutGrid}
        variant={isMistakesOnly ? 'inverse' : 'secondary'}
        label={t('runner.grid.title')}
        onPress={() => setIsGridVisible(true)}
      />
      <Column flex={1}>
        <Button
          label={t(nextPage ? 'common:actions.next' : 'common:actions.done')}
          onPress={nextPage ? () => showPage(nextPage) : onDone}
        />
      </Column>
      <BottomSheet
        isVisible={isGridVisible}
        title={t('runner.grid.title')}
        onClose={() => setIsGridVisible(false)}
      >
        {pages.some(hasMistake) && (
          <MistakesSwitch value={isMistakesOnly} onChange={setIsMistakesOnly} />
        )}
        <SectionGrids cells={cells} />
      </BottomSheet>
    </Row>
  );
}

function MistakesSwitch(props: {value: boolean; onChange: (value: boolean) => void}) {
  const {t} = useTranslation('tests', {keyPrefix: 'review'});
  return (
    <ListGroup>
      <SwitchRow title={t('mistakesOnly')} subtitle={t('mistakesHint')} {...props} />
    </ListGroup>
  );
}

function SectionGrids({cells}: {cells: (ReviewPage & GridCell)[]}) {
  const sections = [...new Set(cells.map(cell => cell.section))];
  return sections.map((section, index) => (
    <Fragment key={index}>
      <Text variant="label">{formatSectionTitle(section)}</Text>
      <QuestionGrid cells={cells.filter(cell => cell.section === section)} />
    </Fragment>
  ));
}
