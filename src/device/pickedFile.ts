export interface PickedFile {
  name: string;
  /** In bytes, known before the file is read. */
  size: number;
  text(): Promise<string>;
  /** Lets go of the app's temporary copy. */
  release(): void;
}
