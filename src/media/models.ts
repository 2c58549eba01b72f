import { Emitter } from '../platform/emitter';
import { Failure } from '../platform/failure';
import type { FileName } from '../platform/types';
import { MODEL_KINDS, type Manifest, type ModelKind } from './manifest';
import { ModelSlot, type ModelStatus, type ModelTools } from './model-slot';
import { unlessStalled } from './patience';

/** The recognition models on this device, and their downloads. */
export class Models {
  private readonly changes = new Emitter<[ModelKind, ModelStatus]>();
  private readonly slots: Record<ModelKind, ModelSlot>;
  readonly subscribe = this.changes.subscribe;

  private constructor(private readonly tools: ModelTools) {
    const slot = (kind: ModelKind) =>
      new ModelSlot(kind, tools, {
        fetchManifest: (signal) => this.fetchManifest(signal),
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

  status(kind: ModelKind): ModelStatus {
    return this.slots[kind].status;
  }

  installedFile(kind: ModelKind): FileName | null {
    return this.slots[kind].installedFile;
  }

  /** Asks the server which models it offers. */
  async refresh(): Promise<void> {
    try {
      await this.fetchManifest(new AbortController().signal);
    } catch (error) {
      if (await this.tools.device.isOnline()) throw error;
      throw new Failure('offline', 'There is no internet connection.', error);
    }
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
    const { source, patience } = this.tools;
    const manifest = await unlessStalled(patience.stallMs, cancelled, (signal) => source.getManifest(signal));
    for (const kind of MODEL_KINDS) this.slots[kind].offer(manifest[kind]);
    return manifest;
  }
}
