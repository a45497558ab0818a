export interface MediaStore {
  writeFile(name: string, content: Buffer): Promise<void>;
  readFile(name: string): Promise<Buffer>;
  /** Succeeds when the file does not exist. */
  deleteFile(name: string): Promise<void>;
}
