import { Emitter } from '../platform/emitter';
import type { FileName } from '../platform/types';
import { DownloadSlot, type DownloadRecord, type DownloadStatus, type SlotTools } from './download-slot';
import { MODEL_KINDS, type Manifest, type ModelKind } from './manifest';
import type { MediaSource } from './media-source';
import { unlessOffline, unlessStalled } from './retry';

export interface ModelTools extends SlotTools {
  source: MediaSource;
  records: {
    load(kind: ModelKind): Promise<DownloadRecord>;
    save(kind: ModelKind, record: DownloadRecord): Promise<void>;
  };
  /** Rejects if this version of the app cannot run the file. */
  tryModel(kind: ModelKind, file: FileName): Promise<void>;
}

/** The recognition models on this device, and their downloads. */
export class Models {
  private readonly changes = new Emitter<[ModelKind, DownloadStatus]>();
  private readonly slots: Record<ModelKind, DownloadSlot>;
  readonly subscribe = this.changes.subscribe;

  private constructor(private readonly tools: ModelTools) {
    const slot = (kind: ModelKind) =>
      new DownloadSlot(tools, {
        folder: 'models',
        name: kind,
        extension: 'onnx',
        load: () => tools.records.load(kind),
        save: (record) => tools.records.save(kind, record),
        fetchEntry: async (signal) => (await this.fetchManifest(signal))[kind],
        urlOf: (entry) => tools.source.modelUrl(entry),
        tryFile: (file) => tools.tryModel(kind, file),
        unusable: 'model-damaged',
        onChange: () => this.changes.emit(kind, this.status(kind)),
      });
    this.slots = { words: slot('words'), endings: slot('endings') };
  }

  static async open(tools: ModelTools): Promise<Models> {
    const models = new Models(tools);
    for (const kind of MODEL_KINDS) await models.slots[kind].restore();
    tools.device.onConnectionChange((online) => {
      for (const kind of MODEL_KINDS) {
        if (online && models.status(kind).failure === 'offline') void models.download(kind);
      }
    });
    return models;
  }

  status(kind: ModelKind): DownloadStatus {
    return this.slots[kind].status;
  }

  installedFile(kind: ModelKind): FileName | null {
    return this.slots[kind].installedFile;
  }

  /** Asks the server which models it offers. */
  async refresh(): Promise<void> {
    await unlessOffline(this.tools.device, this.fetchManifest(new AbortController().signal));
  }

  /** Starts, resumes, retries or updates. Never rejects: the status tells how it went. */
  download(kind: ModelKind): Promise<void> {
    return this.slots[kind].download();
  }

  pause(kind: ModelKind): Promise<void> {
    return this.slots[kind].pause();
  }

  remove(kind: ModelKind): Promise<void> {
    return this.slots[kind].remove();
  }

  removeIfDamaged(kind: ModelKind): Promise<boolean> {
    return this.slots[kind].removeIfDamaged();
  }

  private async fetchManifest(cancelled: AbortSignal): Promise<Manifest> {
    const { source, retryPolicy } = this.tools;
    const manifest = await unlessStalled(retryPolicy.stallMs, cancelled, (signal) => source.getManifest(signal));
    for (const kind of MODEL_KINDS) this.slots[kind].offer(manifest[kind]);
    return manifest;
  }
}
