import {type ReactElement, type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/atoms/Button';
import {ListGroup} from '../../../components/molecules/ListGroup';

const ROW_PAGE_SIZE = 50;

/** Mounts rows a page at a time, because a virtualised list cannot be inside a scrolling form. */
export function PagedGroup({children}: {children: ReactNode[]}): ReactElement | null {
  const {t} = useTranslation('editor');
  const [visibleCount, setVisibleCount] = useState(ROW_PAGE_SIZE);
  const hiddenCount = children.length - visibleCount;
  return children.length === 0 ? null : (
    <ListGroup>
      {children.slice(0, visibleCount)}
      {hiddenCount > 0 && (
        <Button
          variant="ghost"
          label={t('actions.showMore', {count: Math.min(hiddenCount, ROW_PAGE_SIZE)})}
          onPress={() => setVisibleCount(visibleCount + ROW_PAGE_SIZE)}
        />
      )}
    </ListGroup>
  );
}
