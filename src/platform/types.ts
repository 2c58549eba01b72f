import type { ModelSession } from '../recognition';
import type { Unsubscribe } from './emitter';

export const FOLDERS = ['models', 'packs', 'recordings', 'outbox', 'reference', 'notes'] as const;
export type Folder = (typeof FOLDERS)[number];
/** Relative, because iOS moves an app's container when the app is updated. */
export type FileName = `${Folder}/${string}`;

/** The app's private files. None of them is part of a cloud backup. */
export interface FileStore {
  /** Null if there is no such file. */
  size(name: FileName): Promise<number | null>;
  /** Gives fewer bytes than asked for at the end of the file. */
  read(name: FileName, offset: number, length: number): Promise<Uint8Array>;
  /** Creates the file if it must. */
  append(name: FileName, bytes: Uint8Array): Promise<void>;
  /** Does nothing if there is no such file. */
  remove(name: FileName): Promise<void>;
  list(folder: Folder): Promise<FileName[]>;
  /** In lower-case hex. */
  sha256(name: FileName): Promise<string>;
  freeBytes(): Promise<number>;
}

export interface RangeRequest {
  url: string;
  firstByte: number;
  lastByte: number;
  /** A new file. It receives the body whatever the status, and keeps what had arrived if the transfer fails. */
  destination: FileName;
  signal: AbortSignal;
  /** May be called more than once. */
  onResponse(status: number, contentRange: string | null): void;
  onProgress(bytesReceived: number): void;
}
export type FetchRange = (request: RangeRequest) => Promise<void>;

export interface SqlConnection {
  query(sql: string, parameters: readonly unknown[]): Promise<unknown[]>;
  close(): Promise<void>;
}

export interface MicrophoneListener {
  /** Mono, at whatever rate the hardware chose. */
  onSamples(samples: Float32Array, sampleRate: number): void;
  onInterrupted(): void;
}

export interface BackgroundNotice {
  title: string;
  text: string;
}

export interface Microphone {
  /** The system gives no notice of a call here, and feeds the app exact zeros instead. */
  readonly goesSilentWhenInterrupted: boolean;
  requestPermission(): Promise<boolean>;
  /** Resolves with the function that closes it. */
  open(listener: MicrophoneListener): Promise<() => Promise<void>>;
  /** Lets the app listen with the screen off, until the function that it gives is called. A browser cannot. */
  runInBackground?(notice: BackgroundNotice): Promise<() => void>;
}

/** A whole audio file, in memory. */
export type Clip = { wav: Uint8Array<ArrayBuffer> } | { mp3: Uint8Array<ArrayBuffer> };

export interface Sound {
  source: { url: string } | { file: FileName } | Clip;
  speed: number;
  /** If given, the lock screen shows it with controls. */
  lockScreen?: { title: string; artist: string };
}

/**
 * `paused` and `playing` also come when the lock screen or the system, not the app, asked for them. `blocked` ends a
 * sound that a browser would not start without a tap.
 */
export type PlayerEvent = 'waiting' | 'playing' | 'paused' | 'finished' | 'failed' | 'blocked';

export interface Player {
  /** Replaces the last sound, whose listener hears no more. */
  play(sound: Sound, onEvent: (event: PlayerEvent) => void): void;
  pause(): void;
  resume(): void;
  setSpeed(speed: number): void;
  /** In the sound's own time, whatever the speed. */
  positionMs(): number;
  stop(): void;
}

export interface DatedNotification {
  at: number;
  title: string;
  body: string;
}

export interface Notifier {
  /** A browser cannot wake a closed page. */
  readonly onlyWhileOpen: boolean;
  isPermitted(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  /** Replaces everything that was scheduled before. */
  schedule(notifications: readonly DatedNotification[]): Promise<void>;
}

export interface Device {
  isOnline(): Promise<boolean>;
  onConnectionChange(listener: (online: boolean) => void): Unsubscribe;
  onForeground(listener: () => void): Unsubscribe;
  /** Opens this app's page in the system's settings. False where that cannot be done. */
  openSettings(): Promise<boolean>;
  /** Keeps the screen on until the function that it returns is called. */
  keepAwake(): () => void;
}

export interface ReadableFile {
  size: number;
  /** Gives fewer bytes than asked for at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
}

export interface PickedFile extends ReadableFile {
  name: string;
  /** Deletes the app's copy, if it was given one. */
  release(): void;
}

/**
 * Sharing and picking files. Each call shows the system's own dialog. Sharing does not report whether the user
 * cancelled.
 */
export interface Exchange {
  share(file: FileName, mimeType: string): Promise<void>;
  /** As a PDF from a phone, and as HTML from a browser. */
  sharePage(html: string, baseName: string): Promise<void>;
  printPage(html: string): Promise<void>;
  /** Null if the user chose none. */
  pick(): Promise<PickedFile | null>;
  pickSeveral(): Promise<PickedFile[]>;
  /** Files that are dropped on the app or shared to it. Shared ones are offered again until `keep` resolves. */
  onReceived(keep: (files: PickedFile[]) => Promise<void>, onFailure: (error: unknown) => void): Unsubscribe;
  /** A page that leaves the app has to carry its fonts. Takes what importing the font gives. */
  fontAsDataUrl(font: number | string): Promise<string>;
}

/** Pictures of what is on the screen. Each is known by its address. */
export interface Pictures {
  /** Takes what a `View`'s ref holds. */
  capture(view: object): Promise<string>;
  share(pictures: readonly string[], text: string): Promise<void>;
  removeAll(): void;
}

/**
 * Each channel of a whole audio file, at the model's rate. Null if it is longer than `maxSeconds`, which is found
 * without holding more than that. Rejects if it cannot be decoded.
 */
export type DecodeAudio = (bytes: Uint8Array, maxSeconds: number) => Promise<Float32Array[] | null>;

export interface Platform {
  mediaUrl: string;
  files: FileStore;
  fetchRange: FetchRange;
  microphone: Microphone;
  player: Player;
  notifier: Notifier;
  device: Device;
  exchange: Exchange;
  pictures: Pictures;
  decodeAudio: DecodeAudio;
  /** Creates it if it must. */
  openDatabase(name: string): Promise<SqlConnection>;
  /** It must be closed. Does nothing if there is no such database. */
  deleteDatabase(name: string): Promise<void>;
  /** In lower-case hex. */
  sha256(bytes: Uint8Array): Promise<string>;
  openModel(file: FileName): Promise<ModelSession>;
  /** Makes a font file's face usable under this family's name, until the app closes. */
  loadFont(family: string, bytes: Uint8Array): Promise<void>;
  newId(): string;
}
