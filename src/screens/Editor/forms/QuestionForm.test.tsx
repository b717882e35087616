import {
  createEditorApi,
  createTestItem,
  PART_PATH,
  pressElements,
  renderForm,
  typeText,
} from '../../../../test/editor';
import {EMPTY_PASSAGE} from '../model/emptyValues';
import {createQuestion} from '../model/questionTemplates';

describe('a question', () => {
  async function renderQuestion(taskType, type?) {
    const passage = {...EMPTY_PASSAGE, paragraphs: ['Reefs bleach. Some recover.']};
    const api = createEditorApi(
      createTestItem({passage, questions: [createQuestion(taskType, type)]}),
    );
    const {getDraft} = await renderForm(api, `${PART_PATH}.questions.0`);
    return () => getDraft().document.sections[0].parts[0].questions[0];
  }

  test('takes its evidence from the passage', async () => {
    const getQuestion = await renderQuestion('multiple_choice');

    await pressElements('button', 'Choose from the text');
    await pressElements('radio', 'Some recover.');

    expect(getQuestion().solutions[0].evidence).toBe('Some recover.');
  });

  test('gets an answer field for an inserted blank', async () => {
    const getQuestion = await renderQuestion('sentence_completion');
    await typeText('Line 1', 'Reefs ');

    await pressElements('button', 'Insert a blank in Line 1');
    await typeText('Correct answer', 'bleach');

    expect(getQuestion()).toMatchObject({
      body: {lines: ['Reefs {{1}}']},
      solutions: [{acceptedText: 'bleach'}],
    });
  });

  test('with options for each blank has one key for all of them', async () => {
    const getQuestion = await renderQuestion('text_completion', 'blank_choice');

    for (const option of ['C is correct', 'A is correct']) {
      await pressElements('button', 'Insert a blank in Line 1');
      await pressElements('radio', option);
    }

    expect(getQuestion().solutions).toMatchObject([{answerKey: [2, 0]}]);
  });

  test.each([
    ['numeric_entry', 'Correct answer', '1/2', {solutions: [{acceptedText: '1/2'}]}],
    ['essay', 'Minimum words', '', {minWordCount: null}],
    ['cue_card', 'Seconds to speak', '90', {respSec: 90}],
  ])('of type %s stores "%s"', async (taskType, label, text, expected) => {
    const getQuestion = await renderQuestion(taskType);

    await typeText(label, text);

    expect(getQuestion()).toMatchObject(expected);
  });

  test('is deleted after confirmation', async () => {
    const getQuestion = await renderQuestion('multiple_choice');

    await pressElements('button', 'Delete Question 1', 'Delete');

    expect(getQuestion()).toBeUndefined();
  });
});
