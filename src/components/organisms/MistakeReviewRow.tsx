import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useMistakeReview} from '../../hooks/useMistakeReview';
import type {Goal} from '../../utils/profileOptions';
import {Spinner} from '../atoms/Spinner';
import {ListRow, type ListRowProps} from '../molecules/ListRow';

const MAX_SHOWN_COUNT = 99;

type MistakeReviewRowProps = Pick<ListRowProps, 'trailing'> & {goal: Goal; mistakeCount: number};

export function MistakeReviewRow({
  goal,
  mistakeCount,
  trailing,
}: MistakeReviewRowProps): ReactElement {
  const {t} = useTranslation('progress');
  const {openReview, isOpening} = useMistakeReview(goal);
  return (
    <ListRow
      icon={RotateCcw}
      tone="error"
      title={t('mistakes.title')}
      subtitle={t('mistakes.count', {
        count: mistakeCount,
        countText: mistakeCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : mistakeCount,
      })}
      trailing={isOpening ? <Spinner /> : trailing}
      onPress={mistakeCount > 0 ? openReview : undefined}
    />
  );
}
