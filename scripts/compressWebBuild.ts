import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';

// The server sends these files as they are, instead of compressing megabytes for each visitor.
const WEB_DIRECTORY = 'mobile/dist';

for (const fileName of await readdir(WEB_DIRECTORY, { recursive: true })) {
  if (!/\.(js|css|ttf)$/.test(fileName)) continue;
  const filePath = path.join(WEB_DIRECTORY, fileName);
  const content = await readFile(filePath);
  await writeFile(`${filePath}.br`, brotliCompressSync(content));
  await writeFile(`${filePath}.gz`, gzipSync(content, { level: 9 }));
}
