import { storageFailure } from '../platform/failure';
import { localDay } from '../platform/local-time';
import type { Exchange, FileName, FileStore, Pictures } from '../platform/types';
import type { Household, OnProgress } from '../storage';
import { noteBackup } from './eviction-guard';

/** Files that the user has asked to send somewhere. */
export class Outbox {
  constructor(
    private readonly household: Household,
    private readonly files: FileStore,
    private readonly exchange: Exchange,
    private readonly pictures: Pictures,
    private readonly now: () => number,
  ) {}

  /**
   * Called only at start and on erasing, since the receiving app may still be reading after the share sheet has closed.
   */
  async empty(): Promise<void> {
    this.pictures.removeAll();
    for (const name of await this.files.list('outbox')) await this.files.remove(name);
  }

  async shareBackup(withRecordings: boolean, onProgress?: OnProgress): Promise<void> {
    const file = this.nameFor(withRecordings ? 'backup-with-recordings' : 'backup', 'tar');
    await this.household.backUp(file, { withRecordings, onProgress });
    await this.exchange.share(file, 'application/x-tar');
    await noteBackup(this.household, this.now());
  }

  /** `write` hands over the text piece by piece, so that a long history is never in memory at once. */
  async shareCsv(
    kind: 'history' | 'class',
    write: (append: (text: string) => Promise<void>) => Promise<void>,
  ): Promise<void> {
    const file = this.nameFor(kind, 'csv');
    try {
      await this.files.remove(file);
      await write((text) => this.files.append(file, new TextEncoder().encode(text)));
    } catch (error) {
      throw storageFailure(error);
    }
    await this.exchange.share(file, 'text/csv');
  }

  private nameFor(kind: string, extension: string): FileName {
    return `outbox/hifz-${kind}-${localDay(this.now())}.${extension}`;
  }
}
