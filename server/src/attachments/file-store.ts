import { createReadStream, type ReadStream } from 'node:fs';
import { mkdir, readdir, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { once } from 'node:events';
import { Injectable } from '@nestjs/common';
import { Settings } from '../config/settings';

export type FileVariant = 'original' | 'thumbnail';

export function getTemporaryDirectory({ filesDirectory }: Settings): string {
  return path.join(filesDirectory, 'tmp');
}

/**
 * The files directory. A storage key is written once and is given to an upload's row only after
 * its files are flushed, so a partly written file is never served.
 */
@Injectable()
export class FileStore {
  constructor(private readonly settings: Settings) {}

  async writeFile(
    storageKey: string,
    variant: FileVariant,
    content: Buffer | ReadStream,
  ): Promise<void> {
    const filePath = this.getPath(storageKey, variant);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, content, { flush: true });
  }

  /** Rejects when the file cannot be opened, before any response header is sent. */
  async openFile(storageKey: string, variant: FileVariant): Promise<ReadStream> {
    const stream = createReadStream(this.getPath(storageKey, variant));
    await once(stream, 'open');
    return stream;
  }

  async removeFiles(storageKey: string): Promise<void> {
    await rm(this.getPath(storageKey, 'original'), { force: true });
    await rm(this.getPath(storageKey, 'thumbnail'), { force: true });
  }

  /** Removes the temporary files that a killed server left behind. */
  async removeTemporaryFilesOlderThan(ageMs: number): Promise<void> {
    const directory = getTemporaryDirectory(this.settings);
    await mkdir(directory, { recursive: true });
    for (const name of await readdir(directory)) {
      const filePath = path.join(directory, name);
      // A finished upload may have removed the file since the directory was read.
      const stats = await stat(filePath).catch(() => null);
      // Modification times come from the system clock, not the injected one.
      if (stats && Date.now() - stats.mtimeMs > ageMs) await rm(filePath, { force: true });
    }
  }

  private getPath(storageKey: string, variant: FileVariant): string {
    return path.join(
      this.settings.filesDirectory,
      storageKey.slice(0, 2),
      `${storageKey}.${variant}`,
    );
  }
}
