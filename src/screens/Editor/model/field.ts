import type {Schemas} from '../../../api/types';

type FieldError = Schemas['FieldError'];
type Transform<Value> = (value: Value) => Value;

/** What an input needs of a field. */
export interface InputField<Value> {
  /** As the server names it in errors: `sections.0.title`. The root's path is empty. */
  path: string;
  value: Value;
  /** The errors of this field and of every field inside it. */
  errors: FieldError[];
  setValue(value: Value): void;
}

/** A value inside a form's document, with the means to replace it. */
export interface Field<Value> extends InputField<Value> {
  /** `transform` receives the latest value, so it is safe after an `await`. */
  updateValue(transform: Transform<Value>): void;
}

export function createField<Value>(field: Omit<Field<Value>, 'setValue'>): Field<Value> {
  return {...field, setValue: value => field.updateValue(() => value)};
}

export function getField<Parent, Key extends keyof Parent>(
  parent: Field<Parent>,
  key: Key,
): Field<Parent[Key]> {
  const path = parent.path ? `${parent.path}.${String(key)}` : String(key);
  return createField({
    path,
    value: parent.value[key],
    errors: parent.errors.filter(error => `${error.path}.`.startsWith(`${path}.`)),
    // An update that follows an `await` is dropped if its field has been deleted meanwhile.
    updateValue: transform =>
      parent.updateValue(value =>
        value?.[key] === undefined ? value : replaceProperty(value, key, transform(value[key])),
      ),
  });
}

function replaceProperty<Parent, Key extends keyof Parent>(
  parent: Parent,
  key: Key,
  value: Parent[Key],
): Parent {
  return Object.assign(Array.isArray(parent) ? [] : {}, parent, {[key]: value});
}

export function listFields<Entry>(list: Field<Entry[]>): Field<Entry>[] {
  return list.value.map((_, index) => getField(list, index));
}

export function narrowField<Value>(field: Field<Value | null>): Field<Value> | null {
  return field.value === null ? null : (field as Field<Value>);
}

/** Returns null if nothing is at `path`. The caller knows the type of the value from the path. */
export function findField<Value>(
  root: Field<Schemas['ItemDocument']>,
  path: string,
): Field<Value> | null {
  let field: InputField<unknown> = root;
  for (const key of path.split('.')) {
    field = getField(field as Field<Record<string, unknown>>, key);
    if (field.value == null) {
      return null;
    }
  }
  return field as Field<Value>;
}

/** Returns `field` with `normalize` applied after each change to it or to a field inside it. */
export function addNormalizer<Value>(
  field: Field<Value>,
  normalize: (value: Value, previousValue: Value) => Value,
): Field<Value> {
  return createField({
    ...field,
    updateValue: transform => field.updateValue(value => normalize(transform(value), value)),
  });
}

export function getOwnError({
  path,
  errors,
}: Pick<Field<unknown>, 'path' | 'errors'>): string | undefined {
  return errors.find(error => error.path === path)?.message;
}

export function getAncestorPath(path: string, levelCount: number): string {
  return path.split('.').slice(0, -levelCount).join('.');
}

export function removeEntry<Entry>(entries: Entry[], index: number): Entry[] {
  return entries.filter((_, otherIndex) => otherIndex !== index);
}

export function moveEntry<Entry>(entries: Entry[], fromIndex: number, toIndex: number): Entry[] {
  const movedEntries = [...entries];
  movedEntries.splice(toIndex, 0, ...movedEntries.splice(fromIndex, 1));
  return movedEntries;
}
