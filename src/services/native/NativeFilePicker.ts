import {errorCodes, isErrorWithCode, pick, types} from '@react-native-documents/picker';

import type {FileKind, FilePicker, PickedFile} from '../FilePicker';

const TYPE_BY_KIND: Record<FileKind, string> = {
  audio: types.audio,
  video: types.video,
  image: types.images,
  document: types.allFiles,
};

export class NativeFilePicker implements FilePicker {
  async pickFile(kind: FileKind): Promise<PickedFile | null> {
    try {
      const [file] = await pick({type: TYPE_BY_KIND[kind]});
      const name = file.name ?? 'file';
      const type = file.type ?? 'application/octet-stream';
      return {name, sizeBytes: file.size, uploadPart: {uri: file.uri, name, type}};
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  }
}
