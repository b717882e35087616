import type {FileKind, FilePicker, PickedFile} from '../../src/services/FilePicker';

export class BrowserFilePicker implements FilePicker {
  pickFile(kind: FileKind): Promise<PickedFile | null> {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = kind === 'document' ? '' : `${kind}/*`;
    return new Promise(resolve => {
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? {name: file.name, sizeBytes: file.size, uploadPart: file} : null);
      };
      input.click();
    });
  }
}
