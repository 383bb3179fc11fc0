import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

const EXPORT_DIRECTORY = 'dist';
const COMPRESSIBLE_FILE_PATTERN = /\.(db|html|js|ttf|wasm)$/;
const COMPRESSORS = { br: promisify(brotliCompress), gz: promisify(gzip) };

// The server sends these copies to browsers that accept them, so it compresses no file for a request.
const fileNames = await readdir(EXPORT_DIRECTORY, { recursive: true });
await Promise.all(
  fileNames
    .filter((fileName) => COMPRESSIBLE_FILE_PATTERN.test(fileName))
    .map(async (fileName) => {
      const filePath = join(EXPORT_DIRECTORY, fileName);
      const bytes = await readFile(filePath);
      for (const [extension, compressBytes] of Object.entries(COMPRESSORS)) {
        await writeFile(`${filePath}.${extension}`, await compressBytes(bytes));
      }
    }),
);
