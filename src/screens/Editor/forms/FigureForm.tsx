import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '../../../api/types';
import {SectionHeading} from '../../../components/molecules/SectionHeading';
import {FigureCard} from '../../../components/organisms/figure/FigureCard';
import {SelectEditor} from '../fields/ChoiceEditors';
import {EntryCard} from '../fields/EntryCard';
import {AddButton} from '../fields/FormButtons';
import {FormList} from '../fields/FormList';
import {FieldError} from '../fields/FormScreen';
import {NumberEditor} from '../fields/NumberEditor';
import {TextEditor} from '../fields/TextEditor';
import {TextListEditor} from '../fields/TextListEditor';
import {EMPTY_FIGURE} from '../model/emptyValues';
import {type Field, getField, listFields, removeEntry} from '../model/field';
import {isDrawable} from '../model/figures';
import {createShape} from './ShapeForm';

type Props = {field: Field<Schemas['Figure']>};

export function FigureForm({field}: Props): ReactElement {
  const {t} = useTranslation('editor');
  const {type} = field.value;
  return (
    <>
      {isDrawable(field.value) && <FigureCard key={type} figure={field.value} />}
      <SelectEditor
        field={getField(field, 'type')}
        label={t('figure.type')}
        values={['bar', 'line', 'pie', 'table', 'drawing']}
        formatValue={value => t(`figure.types.${value}`)}
      />
      <TextEditor field={getField(field, 'title')} label={t('heading')} />
      <TextEditor
        field={getField(field, 'description')}
        label={t('item.description')}
        hint={t('figure.descriptionHint')}
        size="sentence"
      />
      {type === 'drawing' ? <DrawingFields field={field} /> : <ChartFields field={field} />}
    </>
  );
}

function DrawingFields({field}: Props) {
  const {t} = useTranslation('editor');
  return (
    <>
      <NumberEditor
        field={getField(field, 'height')}
        emptyValue={EMPTY_FIGURE.height}
        label={t('shape.height')}
        hint={t('figure.heightHint')}
      />
      <FormList
        field={getField(field, 'shapes')}
        name="shapes"
        describeEntry={({type, label}) => ({title: t(`shape.types.${type}`), subtitle: label})}
        onAdd={addShape => addShape(createShape('rectangle'))}
      />
    </>
  );
}

function ChartFields({field}: Props) {
  const {t} = useTranslation('editor', {keyPrefix: 'figure'});
  const {categories} = field.value;
  const seriesList = getField(field, 'series');

  function changeCategories(newCategories: string[], changeValues: (values: number[]) => number[]) {
    const series = seriesList.value.map(({name, values}) => ({name, values: changeValues(values)}));
    field.setValue({...field.value, categories: newCategories, series});
  }

  return (
    <>
      <TextEditor field={getField(field, 'unit')} label={t('unit')} autoCapitalize="none" />
      <SectionHeading title={t('categories')} />
      <TextListEditor
        field={getField(field, 'categories')}
        addLabel={t('addCategory')}
        formatEntryLabel={index => t('category', {number: index + 1})}
        onAdd={() => changeCategories([...categories, ''], values => [...values, 0])}
        onRemove={index =>
          changeCategories(removeEntry(categories, index), values => removeEntry(values, index))
        }
      />
      <SectionHeading title={t('values')} />
      {listFields(seriesList).map((series, seriesIndex) => (
        <EntryCard
          key={series.path}
          title={t('series', {number: seriesIndex + 1})}
          onRemove={() => seriesList.setValue(removeEntry(seriesList.value, seriesIndex))}
        >
          <TextEditor field={getField(series, 'name')} label={t('seriesName')} />
          {listFields(getField(series, 'values')).map((value, index) => (
            <NumberEditor
              key={value.path}
              field={value}
              format="decimal"
              emptyValue={0}
              label={categories[index] || t('value', {number: index + 1})}
            />
          ))}
          <FieldError field={getField(series, 'values')} />
        </EntryCard>
      ))}
      <FieldError field={seriesList} />
      <AddButton
        label={t('addSeries')}
        onPress={() =>
          seriesList.setValue([...seriesList.value, {name: '', values: categories.map(() => 0)}])
        }
      />
    </>
  );
}
