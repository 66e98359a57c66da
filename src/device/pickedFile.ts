export interface PickedFile {
  name: string;
  /** In bytes, known before the file is read. */
  size: number;
  text(): Promise<string>;
  /** Deletes the app's temporary copy, if it has one. Call it whatever came of reading. */
  release(): void;
}
