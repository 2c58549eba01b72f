import pLimit from 'p-limit';
import { Emitter } from '../platform/emitter';
import type { FileName } from '../platform/types';
import { DownloadSlot, type DownloadRecord, type DownloadStatus, type SlotTools } from './download-slot';
import type { MediaSource } from './media-source';
import { readMushafPack, readTranslationPack } from './pack-file';
import type { PackEntry, PackKind } from './pack-manifest';
import { unlessOffline, unlessStalled } from './retry';

/** By a pack's id. */
export type PackRecords = Record<string, DownloadRecord<PackEntry>>;

export interface PackTools extends SlotTools {
  source: Pick<MediaSource, 'getPacks' | 'packUrl'>;
  records: { load(): Promise<PackRecords>; save(records: PackRecords): Promise<void> };
}

export interface PackState {
  id: string;
  /** Null for a pack that was asked for by its id alone, until the server has described it. */
  entry: PackEntry | null;
  status: DownloadStatus;
}

const READERS = { mushaf: readMushafPack, translation: readTranslationPack };

/** The mushafs and translations on this device, those on offer, and their downloads. */
export class Packs {
  private readonly changes = new Emitter();
  private slots = new Map<string, DownloadSlot<PackEntry>>();
  private states: PackState[] | undefined;
  private readonly oneSaveAtATime = pLimit(1);
  readonly subscribe = this.changes.subscribe;

  private constructor(
    private readonly tools: PackTools,
    private records: Map<string, DownloadRecord<PackEntry>>,
  ) {}

  static async open(tools: PackTools): Promise<Packs> {
    const packs = new Packs(tools, new Map(Object.entries(await tools.records.load())));
    await Promise.all([...packs.records.keys()].map((id) => packs.slot(id).restore()));
    tools.device.onConnectionChange((online) => {
      for (const slot of packs.slots.values()) if (online && slot.status.failure === 'offline') void slot.download();
    });
    return packs;
  }

  /** The same array until something changes. */
  get all(): readonly PackState[] {
    return (this.states ??= [...this.slots].map(([id, { entry = null, status }]) => ({ id, entry, status })));
  }

  /** Its name changes whenever its content does. */
  installedFile(id: string, kind: PackKind): FileName | null {
    const slot = this.slots.get(id);
    return slot?.entry?.kind === kind ? slot.installedFile : null;
  }

  async read(file: FileName): Promise<Uint8Array> {
    const { files } = this.tools;
    return files.read(file, 0, (await files.size(file)) ?? 0);
  }

  /** Asks the server which packs it offers. */
  async refresh(): Promise<void> {
    await unlessOffline(this.tools.device, this.fetchManifest(new AbortController().signal));
  }

  /** Starts, resumes, retries or updates. Never rejects: the status tells how it went. */
  download(id: string): Promise<void> {
    return this.slot(id).download();
  }

  pause(id: string): Promise<void> {
    return this.slot(id).pause();
  }

  remove(id: string): Promise<void> {
    return this.slot(id).remove();
  }

  removeIfDamaged(id: string): Promise<boolean> {
    return this.slot(id).removeIfDamaged();
  }

  private slot(id: string): DownloadSlot<PackEntry> {
    const slot =
      this.slots.get(id) ??
      new DownloadSlot<PackEntry>(this.tools, {
        folder: 'packs',
        name: id,
        extension: 'zip',
        load: async () => this.records.get(id) ?? {},
        save: (record) => this.save(id, record),
        fetchEntry: async (signal) => (await this.fetchManifest(signal)).find((entry) => entry.id === id),
        urlOf: (entry) => this.tools.source.packUrl(entry),
        tryFile: async (file, { kind }) => void READERS[kind](await this.read(file)),
        unusable: 'pack-unusable',
        onChange: () => {
          this.states = undefined;
          this.changes.emit();
        },
      });
    this.slots.set(id, slot);
    return slot;
  }

  private save(id: string, record: DownloadRecord<PackEntry>): Promise<void> {
    return this.oneSaveAtATime(async () => {
      const records = new Map(this.records).set(id, record);
      if (!record.installed && !record.pending) records.delete(id);
      await this.tools.records.save(Object.fromEntries(records));
      this.records = records;
    });
  }

  private async fetchManifest(cancelled: AbortSignal): Promise<PackEntry[]> {
    const { source, retryPolicy } = this.tools;
    const entries = await unlessStalled(retryPolicy.stallMs, cancelled, (signal) => source.getPacks(signal));
    // In the server's order, and then any that it no longer offers.
    this.slots = new Map([...entries.map(({ id }) => [id, this.slot(id)] as const), ...this.slots]);
    for (const [id, slot] of this.slots) slot.offer(entries.find((entry) => entry.id === id));
    return entries;
  }
}
