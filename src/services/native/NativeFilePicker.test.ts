import {pick} from '@react-native-documents/picker';

import {NativeFilePicker} from './NativeFilePicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
  pick: jest.fn(),
  types: {},
}));

test('gives a file of unknown type the MIME type that Android requires', async () => {
  pick.mockResolvedValue([{uri: 'content://1', name: 'clip.srt', type: null, size: 10}]);

  const {uploadPart} = await new NativeFilePicker().pickFile('document');

  expect(uploadPart).toEqual({
    uri: 'content://1',
    name: 'clip.srt',
    type: 'application/octet-stream',
  });
});

test('resolves to null when the user cancels', async () => {
  pick.mockRejectedValue({code: 'OPERATION_CANCELED'});

  expect(await new NativeFilePicker().pickFile('audio')).toBeNull();
});
