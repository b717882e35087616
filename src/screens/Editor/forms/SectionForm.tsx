import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {Schemas} from '../../../api/types';
import {Icon} from '../../../components/atoms/Icon';
import {Column} from '../../../components/atoms/Layout';
import {SectionTile} from '../../../components/atoms/SectionTile';
import {i18n} from '../../../i18n';
import {sizes} from '../../../theme/metrics';
import {formatDuration} from '../../../utils/formatDuration';
import {joinDetails} from '../../../utils/joinDetails';
import {SelectEditor} from '../fields/ChoiceEditors';
import {useFormItem} from '../fields/FormContext';
import {FormList} from '../fields/FormList';
import {FormRow} from '../fields/FormRow';
import {NumberEditor} from '../fields/NumberEditor';
import {TextEditor} from '../fields/TextEditor';
import {createPart, createSection} from '../model/emptyValues';
import {type Field, getField, listFields} from '../model/field';
import {formatFormTitle, formatSectionName} from '../model/formPaths';
import {listExamSections} from '../model/itemTemplates';

type Section = Schemas['SectionDocument'];

function describePart(part: Schemas['PartDocument']) {
  const materials = (['audio', 'passage', 'figure'] as const).filter(name => part[name]);
  return {
    title: part.title,
    subtitle: joinDetails(
      ...materials.map(name => formatFormTitle({name})),
      i18n.t('questionCount', {count: part.questions.length}),
    ),
  };
}

function renderPartRows(section: Field<Section>) {
  const leading = (
    <Column align="center" style={styles.indent}>
      <Icon icon={CornerDownRight} color="textSecondary" />
    </Column>
  );
  return listFields(getField(section, 'parts')).map((part, index) => (
    <FormRow
      key={part.path}
      {...describePart(part.value)}
      field={part}
      leading={leading}
      title={part.value.title || formatFormTitle({name: 'parts', index})}
    />
  ));
}

export function SectionList({field}: {field: Field<Section[]>}): ReactElement {
  const {t} = useTranslation('editor');
  const document = useFormItem().root.value;
  return (
    <FormList
      field={field}
      name="sections"
      describeEntry={entry => ({
        title: formatSectionName(entry),
        subtitle: entry.durationSeconds
          ? formatDuration(entry.durationSeconds)
          : t('section.untimed'),
        leading: <SectionTile section={entry.section} />,
      })}
      renderNestedRows={renderPartRows}
      onAdd={addSection =>
        addSection(createSection(document.section ?? listExamSections(document.exam)[0]))
      }
    />
  );
}

export function SectionForm({field}: {field: Field<Section>}): ReactElement {
  const {t} = useTranslation(['editor', 'common']);
  const {exam} = useFormItem().root.value;
  return (
    <>
      <SelectEditor
        field={getField(field, 'section')}
        label={t('section.skill')}
        values={listExamSections(exam)}
        formatValue={section => t(`common:section.${section}`)}
      />
      <NumberEditor
        field={getField(field, 'durationSeconds')}
        format="minutes"
        label={t('section.duration')}
        hint={t('section.durationHint')}
      />
      <TextEditor
        field={getField(field, 'title')}
        label={t('section.title')}
        hint={t('section.titleHint')}
      />
      <TextEditor
        field={getField(field, 'instructions')}
        label={t('instructions')}
        size="sentence"
      />
      <FormList
        field={getField(field, 'parts')}
        name="parts"
        describeEntry={describePart}
        onAdd={addPart => addPart(createPart(field.value.section))}
      />
    </>
  );
}

const styles = StyleSheet.create({indent: {width: sizes.tile}});
