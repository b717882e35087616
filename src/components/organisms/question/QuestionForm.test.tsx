import {fireEvent, screen} from '@testing-library/react-native';
import {useState} from 'react';

import {createQuestion} from '../../../../test/factories/content';
import {createBody, createSolution} from '../../../../test/factories/questions';
import {renderWithProviders} from '../../../../test/render';
import {QuestionForm} from './QuestionForm';

const OPTIONS = ['Tools', 'Gloves', 'Food'];
const CLOZE = {
  type: 'cloze',
  wordLimit: 2,
  body: createBody({lines: ['The {{1}} opens on {{2}}.']}),
};
const ORDERING = {
  type: 'ordering',
  options: ['it', 'is'],
  body: createBody({lines: ['It moved.', 'Where {{1}} {{2}}?']}),
};

function StatefulForm({question, onChange}) {
  const [response, setResponse] = useState();
  function handleChange(nextResponse) {
    setResponse(nextResponse);
    onChange(nextResponse);
  }
  return <QuestionForm question={question} response={response} onChange={handleChange} />;
}

async function renderForm(overrides) {
  const onChange = jest.fn();
  await renderWithProviders(
    <StatefulForm
      question={createQuestion({options: OPTIONS, ...overrides})}
      onChange={onChange}
    />,
  );
  return onChange;
}

function pressAll(role: string, ...names) {
  names.forEach(name => fireEvent.press(screen.getByRole(role, {name})));
}

describe('choices', () => {
  test('a single choice replaces the previous one', async () => {
    const onChange = await renderForm({});

    pressAll('radio', 'Tools', 'Food');

    expect(onChange).toHaveBeenLastCalledWith({choice: [2]});
  });

  test('a third selection in "choose two" drops the first', async () => {
    const onChange = await renderForm({type: 'multi', selectionCount: 2});

    pressAll('checkbox', ...OPTIONS);

    expect(onChange).toHaveBeenLastCalledWith({choice: [1, 2]});
  });

  test('"select all" has no limit', async () => {
    const onChange = await renderForm({type: 'multi'});

    pressAll('checkbox', ...OPTIONS);

    expect(onChange).toHaveBeenLastCalledWith({choice: [0, 1, 2]});
  });

  test('a matching row leaves the other rows empty', async () => {
    const blanks = [
      {label: 'Daniel', options: []},
      {label: 'Maria', options: []},
    ];
    const onChange = await renderForm({type: 'blank_choice', blanks});

    pressAll('button', /Maria/);
    pressAll('radio', 'Food');

    expect(onChange).toHaveBeenLastCalledWith({choice: [null, 2]});
  });

  test('text completion indexes each blank within its own options', async () => {
    const blanks = [
      {label: '', options: ['fanciful', 'pedantic']},
      {label: '', options: ['rigor', 'credulity']},
    ];
    const onChange = await renderForm({type: 'blank_choice', blanks, body: CLOZE.body});

    pressAll('radio', 'pedantic', 'rigor');

    expect(onChange).toHaveBeenLastCalledWith({choice: [1, 0]});
  });
});

describe('typed blanks', () => {
  test('the response has a text for every blank', async () => {
    const onChange = await renderForm({...CLOZE, firstNumber: 7});

    fireEvent.changeText(screen.getByLabelText('Question 8'), 'Monday');

    expect(onChange).toHaveBeenLastCalledWith({blankTexts: ['', 'Monday']});
  });

  test('the instruction states the word limit', async () => {
    await renderForm({...CLOZE, allowsNumber: true});

    expect(screen.getByText(/NO MORE THAN TWO WORDS AND\/OR A NUMBER/)).toBeOnTheScreen();
  });

  test('no input is nested in a Text', async () => {
    await renderForm(CLOZE);

    expect(
      screen.root.findAllByType('Text').flatMap(text => text.findAllByType('TextInput')),
    ).toHaveLength(0);
  });

  test('Complete the Words accepts only the number of missing letters', async () => {
    await renderForm({
      type: 'cloze',
      body: createBody({lines: ['Every ye{{1}}']}),
      blankLengths: [2],
    });

    expect(screen.getByLabelText('Question 1')).toHaveProp('maxLength', 2);
  });
});

describe('ordering', () => {
  test('tiles fill the slots in the order pressed', async () => {
    const onChange = await renderForm(ORDERING);

    pressAll('button', 'is', 'it');

    expect(onChange).toHaveBeenLastCalledWith({choice: [1, 0]});
  });

  test('removing a tile keeps the later slots', async () => {
    const onChange = await renderForm(ORDERING);

    pressAll('button', 'is', 'it', 'Remove is');

    expect(onChange).toHaveBeenLastCalledWith({choice: [null, 0]});
  });
});

describe('numeric entry', () => {
  test.each([
    ['the comma of a Spanish keypad', '2,5', '2.5'],
    ['the decimal separator of an Arabic keypad', '2٫5', '2.5'],
    ['a second separator', '2.5,', '2.5'],
  ])('with %s, %s shows as %s', async (_, typedText, expected) => {
    await renderForm({type: 'numeric'});

    fireEvent.changeText(screen.getByLabelText('Your answer'), typedText);

    expect(screen.getByLabelText('Your answer')).toHaveDisplayValue(expected);
  });

  test('the sign button negates the number', async () => {
    const onChange = await renderForm({type: 'numeric'});
    fireEvent.changeText(screen.getByLabelText('Your answer'), '0,5');

    pressAll('button', /Change sign/);

    expect(onChange).toHaveBeenLastCalledWith({blankTexts: ['-0.5']});
  });

  test('a fraction is a numerator and a denominator', async () => {
    const onChange = await renderForm({type: 'numeric', isFraction: true});

    fireEvent.changeText(screen.getByLabelText('Denominator'), '4');
    fireEvent.changeText(screen.getByLabelText('Numerator'), '2');

    expect(onChange).toHaveBeenLastCalledWith({blankTexts: ['2', '4']});
  });
});

test('an essay counts its words against the minimum', async () => {
  await renderForm({type: 'essay', minWordCount: 150});

  fireEvent.changeText(screen.getByLabelText('Your answer'), 'Car use fell sharply.');

  expect(screen.getByText('4 of 150 words')).toBeOnTheScreen();
});

test.each([
  [CLOZE.type, CLOZE, 'Question 1'],
  ['essay', {type: 'essay'}, 'Your answer'],
])('the %s field has no spelling aid', async (_, overrides, label) => {
  await renderForm(overrides);

  expect(screen.getByLabelText(label).props).toMatchObject({autoCorrect: false, spellCheck: false});
});

describe('review', () => {
  const review = {solutions: [createSolution({answerKey: [1]})], marks: [false]};

  test('names the wrong selection', async () => {
    await renderWithProviders(
      <QuestionForm
        question={createQuestion({options: OPTIONS})}
        response={{choice: [0]}}
        review={review}
      />,
    );

    expect(screen.getByRole('radio', {name: 'Tools, Incorrect'})).toBeDisabled();
  });

  test('names the missed answer', async () => {
    await renderWithProviders(
      <QuestionForm
        question={createQuestion({options: OPTIONS})}
        response={{choice: [0]}}
        review={review}
      />,
    );

    expect(screen.getByRole('radio', {name: 'Gloves, Correct answer'})).toBeDisabled();
  });

  test('accepts either of two tiles that carry the same word', async () => {
    const question = createQuestion({...ORDERING, options: ['had', 'had']});
    const solutions = [createSolution({answerKey: [0, 1]})];

    await renderWithProviders(
      <QuestionForm
        question={question}
        response={{choice: [1, 0]}}
        review={{solutions, marks: [true]}}
      />,
    );

    expect(screen.getAllByLabelText('Correct')).toHaveLength(2);
  });

  test('shows a typed answer without an input', async () => {
    await renderWithProviders(
      <QuestionForm
        question={createQuestion(CLOZE)}
        response={{blankTexts: ['libary']}}
        review={review}
      />,
    );

    expect(screen.getByText('libary')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Question 1')).toBeNull();
  });
});

test('a table of three columns repeats its headings in each row', async () => {
  const rows = [
    ['Ticket', 'Price', 'Includes'],
    ['Seat', '£29', 'a {{1}}'],
    ['Bunk', '£{{2}}', 'a locker'],
  ];

  await renderForm({...CLOZE, body: createBody({style: 'table', lines: [], rows})});

  expect(screen.getAllByText('Price')).toHaveLength(2);
});

describe('map labelling', () => {
  const question = {
    type: 'blank_choice',
    taskType: 'map_labelling',
    options: ['A', 'B', 'C'],
    blanks: ['Office', 'Shop'].map(label => ({label, options: []})),
    markCount: 2,
  };

  test('letters answer the blanks in order', async () => {
    const onChange = await renderForm(question);

    pressAll('radio', 'C', 'A');

    expect(onChange).toHaveBeenLastCalledWith({choice: [2, 0]});
  });

  test('an earlier blank can be changed', async () => {
    const onChange = await renderForm(question);
    pressAll('radio', 'C', 'A');

    pressAll('button', /Office: C/);
    pressAll('radio', 'B');

    expect(onChange).toHaveBeenLastCalledWith({choice: [1, 0]});
  });
});
