import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { MediaStore } from './mediaStore';

export function createDiskMediaStore(rootDirectory: string): MediaStore {
  // Names start with random hex digits, so this spreads files over 256 directories.
  const getFilePath = (name: string): string => path.join(rootDirectory, name.slice(0, 2), name);
  return {
    async writeFile(name, content) {
      await mkdir(path.dirname(getFilePath(name)), { recursive: true });
      await writeFile(getFilePath(name), content, { flush: true });
    },
    readFile: (name) => readFile(getFilePath(name)),
    deleteFile: (name) => rm(getFilePath(name), { force: true }),
  };
}
