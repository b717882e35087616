import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '../../api/types';
import {formatItemFormat} from '../../utils/formatItemFormat';
import {joinDetails} from '../../utils/joinDetails';
import {Badge} from '../atoms/Badge';
import {Column} from '../atoms/Layout';
import {Text} from '../atoms/Text';

interface ItemHeadingProps {
  item: Pick<Schemas['ItemSummary'], 'exam' | 'format' | 'kind' | 'title'>;
  details: string;
}

/** The exam, format and title at the top of an item's own screen. */
export function ItemHeading({item, details}: ItemHeadingProps): ReactElement {
  const {t} = useTranslation();

  return (
    <Column gap="xs">
      <Badge label={joinDetails(item.exam && t(`exam.${item.exam}`), formatItemFormat(item))} />
      <Text role="heading" variant="title">
        {item.title}
      </Text>
      <Text color="textSecondary">{details}</Text>
    </Column>
  );
}
