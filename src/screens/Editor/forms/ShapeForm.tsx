import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '../../../api/types';
import {pairCoordinates} from '../../../components/organisms/figure/drawingGeometry';
import {FigureCard} from '../../../components/organisms/figure/FigureCard';
import {SelectEditor, SwitchEditor} from '../fields/ChoiceEditors';
import {EntryCard} from '../fields/EntryCard';
import {FieldRow} from '../fields/FieldRow';
import {AddButton} from '../fields/FormButtons';
import {useFormItem} from '../fields/FormContext';
import {FieldError} from '../fields/FormScreen';
import {NumberEditor} from '../fields/NumberEditor';
import {TextEditor} from '../fields/TextEditor';
import {type Field, findField, getAncestorPath, getField} from '../model/field';

type Shape = Schemas['Shape'];
type Props = {field: Field<Shape>};

const SHAPE_TYPES = ['rectangle', 'circle', 'polygon', 'line', 'arrow', 'text', 'marker'] as const;
/** Each has the fewest coordinates that its type allows. */
const INITIAL_COORDINATES: Record<Shape['type'], number[]> = {
  rectangle: [35, 25, 30, 20],
  circle: [50, 35, 10],
  polygon: [35, 45, 65, 45, 50, 20],
  line: [35, 35, 65, 35],
  arrow: [35, 35, 65, 35],
  text: [50, 35],
  marker: [50, 35],
};

export function createShape(type: Shape['type']): Shape {
  return {type, coordinates: INITIAL_COORDINATES[type], label: '', fill: 'none', isDashed: false};
}

export function ShapeForm({field}: Props): ReactElement {
  const {t} = useTranslation('editor', {keyPrefix: 'shape'});
  const figure = findField<Schemas['Figure']>(useFormItem().root, getAncestorPath(field.path, 2));
  const shape = field.value;
  const hasOutline = shape.type !== 'text' && shape.type !== 'marker';
  return (
    <>
      {figure && <FigureCard figure={figure.value} />}
      <SelectEditor
        field={getField(field, 'type')}
        label={t('type')}
        values={SHAPE_TYPES}
        formatValue={type => t(`types.${type}`)}
        onChange={type =>
          type !== shape.type &&
          field.setValue({...shape, type, coordinates: INITIAL_COORDINATES[type]})
        }
      />
      <CoordinateFields field={field} />
      <FieldError field={getField(field, 'coordinates')} />
      <TextEditor
        field={getField(field, 'label')}
        label={t('label')}
        hint={shape.type === 'marker' ? t('markerHint') : undefined}
      />
      {['rectangle', 'circle', 'polygon'].includes(shape.type) && (
        <SelectEditor
          field={getField(field, 'fill')}
          label={t('fill')}
          values={['none', 'neutral', 'green', 'blue', 'orange']}
          formatValue={fill => t(`fills.${fill}`)}
        />
      )}
      {hasOutline && <SwitchEditor field={getField(field, 'isDashed')} label={t('dashed')} />}
    </>
  );
}

function CoordinateFields({field}: Props) {
  const {t} = useTranslation('editor', {keyPrefix: 'shape'});
  const {type} = field.value;
  const coordinates = getField(field, 'coordinates');

  function renderInputs(firstIndex: number, labels: string[]) {
    return (
      <FieldRow>
        {labels.map((label, offset) => (
          <NumberEditor
            key={label}
            field={getField(coordinates, firstIndex + offset)}
            format="decimal"
            emptyValue={0}
            label={label}
          />
        ))}
      </FieldRow>
    );
  }

  if (type !== 'polygon' && type !== 'line' && type !== 'arrow') {
    return (
      <>
        {renderInputs(0, [t('x'), t('y')])}
        {type === 'rectangle' && renderInputs(2, [t('width'), t('height')])}
        {type === 'circle' && renderInputs(2, [t('radius')])}
      </>
    );
  }
  const canRemove = coordinates.value.length > INITIAL_COORDINATES[type].length;
  const removePoint = (pointIndex: number) =>
    coordinates.setValue(
      coordinates.value.filter((_, index) => Math.floor(index / 2) !== pointIndex),
    );
  return (
    <>
      {pairCoordinates(coordinates.value).map((_, index) => (
        <EntryCard
          key={index}
          title={t('point', {number: index + 1})}
          onRemove={canRemove ? () => removePoint(index) : undefined}
        >
          {renderInputs(2 * index, [t('x'), t('y')])}
        </EntryCard>
      ))}
      <AddButton
        label={t('addPoint')}
        onPress={() => coordinates.setValue([...coordinates.value, ...INITIAL_COORDINATES.marker])}
      />
    </>
  );
}
