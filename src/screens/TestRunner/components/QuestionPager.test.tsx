import {act, fireEvent, screen} from '@testing-library/react-native';

import {createQuestions, createSections, TRACK} from '../../../../test/factories/sections';
import {advanceSeconds, renderRunner} from '../../../../test/runner';
import * as questionPromptModule from '../../../components/organisms/question/QuestionPrompt';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('a mock of 120 questions', () => {
  const sections = createSections({audio: TRACK, questions: createQuestions(120)});

  test('mounts only the current page and its neighbours', async () => {
    await renderRunner('mock', sections);

    fireEvent(screen.getByTestId('pager'), 'pageChange', 59);

    const prompts = screen.getAllByText(/^Prompt/, {includeHiddenElements: true});
    expect(prompts.map(prompt => prompt.props.children)).toEqual([
      'Prompt 59',
      'Prompt 60',
      'Prompt 61',
    ]);
  });

  describe('renders', () => {
    let renderPrompt;

    beforeEach(async () => {
      renderPrompt = jest.spyOn(questionPromptModule, 'QuestionPrompt');
      await renderRunner('mock', sections);
      await advanceSeconds(1);
      renderPrompt.mockClear();
    });
    afterEach(() => renderPrompt.mockRestore());

    test('no question on a timer tick', async () => {
      await advanceSeconds(11);

      expect(screen.getByRole('timer')).toHaveTextContent('9:48');
      expect(renderPrompt).not.toHaveBeenCalled();
    });

    test('no question on a playback update', async () => {
      await act(async () => fireEvent(screen.getByTestId('video'), 'progress', 30_000));

      expect(screen.getByText('0:30', {includeHiddenElements: true})).toBeOnTheScreen();
      expect(renderPrompt).not.toHaveBeenCalled();
    });

    test('only the answered question on an answer', () => {
      fireEvent.press(screen.getByRole('radio', {name: 'To keep warm'}));

      expect(renderPrompt).toHaveBeenCalledTimes(1);
    });
  });
});
