import type {UploadPart} from './FileStore';

/** `document` accepts any file, because the systems have no common type for tables or subtitles. */
export type FileKind = 'audio' | 'video' | 'image' | 'document';

export interface PickedFile {
  name: string;
  sizeBytes: number | null;
  uploadPart: UploadPart;
}

export interface FilePicker {
  /** Resolves to null if the user cancels. */
  pickFile(kind: FileKind): Promise<PickedFile | null>;
}
