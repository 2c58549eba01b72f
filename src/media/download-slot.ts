import pLimit from 'p-limit';
import { Failure, failureCode, type FailureCode } from '../platform/failure';
import type { Device, FileName, Folder } from '../platform/types';
import { continueDownload, type DownloadTools } from './download';
import type { FileEntry } from './manifest';
import { isNetworkFault, isTransient, pause, type RetryPolicy } from './retry';
import { TimeLeft } from './time-left';

const REPORT_EVERY_MS = 200;

interface FileVersion {
  version: string;
  sizeBytes: number;
}

export interface DownloadStatus {
  state: 'absent' | 'downloading' | 'verifying' | 'paused' | 'ready' | 'failed';
  /** Usable whenever it is set, also while an update downloads or after one has failed. */
  installed: FileVersion | null;
  offered: FileVersion | null;
  updateAvailable: boolean;
  bytesDone: number;
  secondsLeft: number | null;
  failure: FailureCode | null;
}

/** What is stored between runs of the app. The downloaded size is always read from the file itself. */
export interface DownloadRecord<Entry extends FileEntry = FileEntry> {
  installed?: Entry;
  pending?: Entry;
  paused?: boolean;
}

export interface SlotTools extends DownloadTools {
  device: Pick<Device, 'isOnline' | 'onConnectionChange'>;
  retryPolicy: RetryPolicy;
}

interface Owner<Entry extends FileEntry> {
  /** Its files are `folder/name-SHA256.extension`. */
  folder: Folder;
  name: string;
  extension: string;
  load(): Promise<DownloadRecord<Entry>>;
  save(record: DownloadRecord<Entry>): Promise<void>;
  fetchEntry(signal: AbortSignal): Promise<Entry | undefined>;
  urlOf(entry: Entry): string;
  /** Rejects if this version of the app cannot use the file. The download then fails as `unusable`. */
  tryFile(file: FileName, entry: Entry): Promise<void>;
  unusable: FailureCode;
  onChange(): void;
}

type Activity = Pick<DownloadStatus, 'state' | 'bytesDone' | 'secondsLeft' | 'failure'>;

const versionOf = (entry?: FileEntry) => (entry ? { version: entry.version, sizeBytes: entry.sizeBytes } : null);

/** One model or one pack: the copy in use, and the download that may replace it. */
export class DownloadSlot<Entry extends FileEntry = FileEntry> {
  private record: DownloadRecord<Entry> = {};
  private offered: Entry | undefined;
  private activity: Activity = { state: 'absent', bytesDone: 0, secondsLeft: null, failure: null };
  private cancelDownload: AbortController | null = null;
  private readonly serially = pLimit(1);

  constructor(
    private readonly tools: SlotTools,
    private readonly owner: Owner<Entry>,
  ) {}

  get status(): DownloadStatus {
    const { installed, pending } = this.record;
    const offered = this.offered ?? pending;
    return {
      ...this.activity,
      installed: versionOf(installed),
      offered: versionOf(offered),
      updateAvailable: !!installed && !!offered && installed.sha256 !== offered.sha256,
    };
  }

  /** What is known of it: from the copy in use, or else from the server. */
  get entry(): Entry | undefined {
    return this.record.installed ?? this.offered ?? this.record.pending;
  }

  get installedFile(): FileName | null {
    return this.record.installed ? this.fileOf(this.record.installed) : null;
  }

  /** Picks up where the last run of the app left off. */
  async restore(): Promise<void> {
    this.record = await this.owner.load();
    const { installed, pending, paused } = this.record;
    // A browser that is short of space can evict files.
    if (installed && (await this.tools.files.size(this.fileOf(installed))) !== installed.sizeBytes) {
      await this.remember({ pending, paused });
    }
    await this.removeUnusedFiles();
    await this.rest();
    if (pending && !paused) void this.download();
  }

  offer(entry: Entry | undefined): void {
    this.offered = entry;
    this.owner.onChange();
  }

  async download(): Promise<void> {
    if (this.cancelDownload) return this.serially(() => undefined);
    const controller = (this.cancelDownload = new AbortController());
    this.show({ state: 'downloading', failure: null });
    await this.serially(async () => {
      let failure: FailureCode | null = null;
      try {
        this.show({ state: 'downloading' });
        await this.install(controller.signal);
      } catch (error) {
        failure = failureCode(error);
      }
      if (controller.signal.aborted) return;
      const bytesDone = await this.pendingBytes().catch(() => 0);
      if (this.cancelDownload === controller) this.cancelDownload = null;
      this.show({ state: failure ? 'failed' : 'ready', failure, bytesDone, secondsLeft: null });
    });
  }

  async pause(): Promise<void> {
    if (!this.cancelDownload) return;
    await this.interrupt(async () => {
      await this.remember({ ...this.record, paused: true });
      await this.rest();
    });
  }

  remove(): Promise<void> {
    return this.interrupt(async () => {
      await this.remember({});
      await this.removeUnusedFiles();
      await this.rest();
    });
  }

  /** For when the file will not load. Resolves true if it had changed on disk and has been removed. */
  async removeIfDamaged(): Promise<boolean> {
    const { installed } = this.record;
    if (!installed || (await this.isIntact(installed))) return false;
    await this.remove();
    return true;
  }

  private async install(signal: AbortSignal): Promise<void> {
    const entry = await this.withRetries(signal, () => this.owner.fetchEntry(signal));
    if (!entry) throw new Failure('not-offered', `The media server does not offer ${this.owner.name}.`);
    const { installed } = this.record;
    const isNew = installed?.sha256 !== entry.sha256;
    await this.remember({ installed, pending: isNew ? entry : undefined });
    await this.removeUnusedFiles();
    if (!isNew) return;

    const url = this.owner.urlOf(entry);
    await this.withRetries(signal, () => this.fetch(url, entry, signal));

    this.show({ state: 'verifying', bytesDone: entry.sizeBytes, secondsLeft: null });
    if (!(await this.isIntact(entry))) {
      await this.remember({ installed });
      await this.removeUnusedFiles();
      throw new Failure('checksum', 'The downloaded file does not match its checksum.');
    }
    try {
      await this.owner.tryFile(this.fileOf(entry), entry);
    } catch (error) {
      // Its checksum matched, so the file is kept for a retry. It is marked paused, so that it is not tried at every
      // start.
      await this.remember({ installed, pending: entry, paused: true });
      throw new Failure(this.owner.unusable, 'The downloaded file could not be loaded.', error);
    }
    // Only now does the old copy go.
    await this.remember({ installed: entry });
    await this.removeUnusedFiles();
  }

  private fetch(url: string, entry: Entry, signal: AbortSignal): Promise<void> {
    const { sizeBytes } = entry;
    const timeLeft = new TimeLeft();
    let reportedAt = 0;
    return continueDownload(this.tools, {
      url,
      file: this.fileOf(entry),
      sizeBytes,
      stallMs: this.tools.retryPolicy.stallMs,
      signal,
      onProgress: (bytesDone) => {
        const now = Date.now();
        if (now - reportedAt < REPORT_EVERY_MS && this.activity.secondsLeft !== null) return;
        reportedAt = now;
        this.show({ bytesDone, secondsLeft: timeLeft.secondsLeft(now, bytesDone, sizeBytes) });
      },
    });
  }

  /** An attempt that downloads anything resets the count of retries, so a poor connection still finishes. */
  private async withRetries<T>(signal: AbortSignal, attempt: () => Promise<T>): Promise<T> {
    for (let retries = 0; ; retries++) {
      const bytesBefore = await this.pendingBytes();
      try {
        return await attempt();
      } catch (error) {
        if (signal.aborted) throw error;
        if (isNetworkFault(error) && !(await this.tools.device.isOnline())) {
          throw new Failure('offline', 'There is no internet connection.', error);
        }
        if ((await this.pendingBytes()) > bytesBefore) retries = 0;
        const delay = this.tools.retryPolicy.retryDelaysMs[retries];
        if (delay === undefined || !isTransient(error)) throw error;
        this.show({ secondsLeft: null });
        await pause(delay, signal);
      }
    }
  }

  private interrupt(step: () => Promise<void>): Promise<void> {
    this.cancelDownload?.abort();
    this.cancelDownload = null;
    return this.serially(step);
  }

  private async rest(): Promise<void> {
    const { installed, pending, paused } = this.record;
    const state = pending || (paused && !installed) ? 'paused' : installed ? 'ready' : 'absent';
    this.show({ state, bytesDone: await this.pendingBytes(), secondsLeft: null, failure: null });
  }

  private show(change: Partial<Activity>): void {
    this.activity = { ...this.activity, ...change };
    this.owner.onChange();
  }

  private async remember(record: DownloadRecord<Entry>): Promise<void> {
    await this.owner.save(record);
    this.record = record;
  }

  private fileOf(entry: Entry): FileName {
    const { folder, name, extension } = this.owner;
    return `${folder}/${name}-${entry.sha256}.${extension}`;
  }

  private async pendingBytes(): Promise<number> {
    const { pending } = this.record;
    return pending ? ((await this.tools.files.size(this.fileOf(pending))) ?? 0) : 0;
  }

  private async isIntact(entry: Entry): Promise<boolean> {
    const { files } = this.tools;
    const file = this.fileOf(entry);
    return (await files.size(file)) === entry.sizeBytes && (await files.sha256(file)) === entry.sha256;
  }

  private async removeUnusedFiles(): Promise<void> {
    const inUse = [this.record.installed, this.record.pending].map((entry) => entry && this.fileOf(entry));
    const { folder, name } = this.owner;
    for (const file of await this.tools.files.list(folder)) {
      const isOwn = file.replace(/-[0-9a-f]{64}\..*/, '') === `${folder}/${name}`;
      if (isOwn && !inUse.includes(file)) await this.tools.files.remove(file);
    }
  }
}
