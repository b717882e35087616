import {createField, getField} from './field';

function createRoot(initialValue) {
  const state = {value: initialValue};
  const root = createField({
    path: '',
    value: initialValue,
    errors: [],
    updateValue: transform => (state.value = transform(state.value)),
  });
  return {root, state};
}

test('an update changes only its own field', () => {
  const {root, state} = createRoot({titles: ['One', 'Two']});

  getField(getField(root, 'titles'), 1).setValue('Three');

  expect(state.value).toEqual({titles: ['One', 'Three']});
});

test('a late update does not restore a deleted list entry', () => {
  const {root, state} = createRoot([{title: 'One'}, {title: 'Two'}]);
  const title = getField(getField(root, 1), 'title');
  root.setValue([{title: 'One'}]);

  title.setValue('Three');

  expect(state.value).toStrictEqual([{title: 'One'}]);
});

test('a late update does not restore a deleted parent', () => {
  const {root, state} = createRoot({passage: {title: 'One'}});
  const passage = getField(root, 'passage');
  passage.setValue(null);

  getField(passage, 'title').setValue('Two');

  expect(state.value).toEqual({passage: null});
});
