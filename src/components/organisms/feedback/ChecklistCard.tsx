import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Icon} from '../../atoms/Icon';
import {Column, Row} from '../../atoms/Layout';
import {Text} from '../../atoms/Text';
import {FeedbackCard} from './FeedbackCard';

type ChecklistProps = {entries: readonly {text: string; isPassed: boolean}[]};

export function ChecklistCard({
  title,
  entries,
}: ChecklistProps & {title: string}): ReactElement | null {
  if (entries.length === 0) {
    return null;
  }
  return (
    <FeedbackCard title={title}>
      <Checklist entries={entries} />
    </FeedbackCard>
  );
}

export function Checklist({entries}: ChecklistProps): ReactElement[] {
  const {t} = useTranslation('feedback');
  return entries.map(({text, isPassed}) => (
    <Row key={text} gap="sm" align="flex-start">
      <Icon
        icon={isPassed ? CircleCheck : CircleDashed}
        size={22}
        tone={isPassed ? 'success' : 'warning'}
        label={t(isPassed ? 'checklist.passed' : 'checklist.failed')}
      />
      <Column flex={1}>
        <Text>{text}</Text>
      </Column>
    </Row>
  ));
}
