import {screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import {renderWithProviders} from '../../../test/render';
import {TextField} from './TextField';

const ERROR = 'Enter your e-mail.';

beforeEach(() => renderWithProviders(<TextField label="E-mail" error={ERROR} />));

test('VoiceOver announces the error', () => {
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(ERROR, {
    queue: true,
  });
});

test('the error is a live region for TalkBack', () => {
  expect(screen.getByText(ERROR)).toHaveProp('accessibilityLiveRegion', 'polite');
});
