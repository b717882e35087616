import BookOpen from 'lucide-react-native/icons/book-open';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Headphones from 'lucide-react-native/icons/headphones';
import Layers from 'lucide-react-native/icons/layers';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '../../../api/types';
import {countWords} from '../../../components/organisms/question/responses';
import {formatTimer} from '../../../utils/formatDuration';
import {joinDetails} from '../../../utils/joinDetails';
import {FormRow} from '../fields/FormRow';
import {EMPTY_FIGURE, EMPTY_PASSAGE, EMPTY_TRACK} from '../model/emptyValues';
import type {Field} from '../model/field';
import type {ValueFormName} from '../model/formPaths';

export function TrackRow({
  field,
  name = 'audio',
}: {
  field: Field<Schemas['Track'] | null>;
  name?: ValueFormName;
}): ReactElement {
  const {t} = useTranslation('editor');
  const {mediaKey, durationMs, lines} = field.value ?? EMPTY_TRACK;
  const subtitle = joinDetails(
    mediaKey ? formatTimer((durationMs ?? 0) / 1000) : t('summary.noFile'),
    lines.length > 0 && t('summary.lines', {count: lines.length}),
  );
  return (
    <FormRow
      field={field}
      emptyValue={EMPTY_TRACK}
      icon={name === 'video' ? Clapperboard : Headphones}
      tone="listening"
      title={t(`forms.${name}`)}
      subtitle={subtitle}
    />
  );
}

export function PassageRow({field}: {field: Field<Schemas['Passage'] | null>}): ReactElement {
  const {t} = useTranslation(['editor', 'common']);
  const {title, paragraphs} = field.value ?? EMPTY_PASSAGE;
  const subtitle = joinDetails(
    title,
    t('common:wordCount', {count: countWords(paragraphs.join(' '))}),
  );
  return (
    <FormRow
      field={field}
      emptyValue={EMPTY_PASSAGE}
      icon={BookOpen}
      tone="reading"
      title={t('forms.passage')}
      subtitle={subtitle}
    />
  );
}

export function FigureRow({field}: {field: Field<Schemas['Figure'] | null>}): ReactElement {
  const {t} = useTranslation('editor');
  const {type, title} = field.value ?? EMPTY_FIGURE;
  return (
    <FormRow
      field={field}
      emptyValue={EMPTY_FIGURE}
      icon={ChartColumn}
      tone="quant"
      title={t('forms.figure')}
      subtitle={joinDetails(t(`figure.types.${type}`), title)}
    />
  );
}

export function WordsRow({
  field,
  name,
}: {
  field: Field<string[]>;
  name: 'words' | 'glosses';
}): ReactElement {
  const {t} = useTranslation(['editor', 'common']);
  return (
    <FormRow
      field={field}
      icon={Layers}
      tone="vocabulary"
      title={t(`forms.${name}`)}
      subtitle={t('common:wordCount', {count: field.value.length})}
    />
  );
}
