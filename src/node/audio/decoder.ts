import { spawn } from 'node:child_process';
import type { Socket } from 'node:net';
import { childProgram } from '../program';
import { decodeMessages, MESSAGES_FD, type DecodeRequest, type DecoderMessage } from './decoder-messages';

/** An idle decoder holds about 100 MB. */
const IDLE_MS = 30_000;

/**
 * FFmpeg in a process of its own, for two reasons. A run cannot be paused except by blocking on a full pipe, and as a
 * separate program its GPL does not extend to `hifz`.
 */
class DecoderProcess {
  private readonly child;
  private readonly pipes;
  private readonly messages;
  private idleTimer: NodeJS.Timeout | undefined;
  private lastError = '';

  constructor() {
    const { file, nodeOptions } = childProgram('node/audio/decoder-process');
    this.child = spawn(process.execPath, [...nodeOptions, file], { stdio: ['pipe', 'ignore', 'pipe', 'pipe'] });
    const pipeAt = (fd: number) => this.child.stdio[fd] as Socket;
    this.pipes = { requests: pipeAt(0), errors: pipeAt(2), messages: pipeAt(MESSAGES_FD) };
    this.messages = decodeMessages(this.pipes.messages);
    for (const source of this.handles) {
      source.on('error', (error: Error) => (this.lastError ||= error.message));
    }
    this.pipes.errors.on('data', (text) => (this.lastError = /^\w*Error.*/m.exec(`${text}`)?.[0] ?? this.lastError));
    this.child.on('exit', () => idle.delete(this));
  }

  async *decode(request: DecodeRequest): AsyncGenerator<DecoderMessage> {
    clearTimeout(this.idleTimer);
    idle.delete(this);
    this.handles.forEach((handle) => handle.ref());
    this.pipes.requests.write(`${JSON.stringify(request)}\n`);
    let hasEnded = false;
    try {
      while (!hasEnded) {
        const { value: message } = await this.messages.next();
        if (!message) throw new Error(`The audio decoder stopped while reading ${request.path}. ${this.lastError}`);
        hasEnded = 'succeeded' in message;
        yield message;
      }
    } finally {
      if (hasEnded) this.waitForWork();
      else this.stop();
    }
  }

  /** An idle decoder does not keep the program running. It ends when its input closes. */
  waitForWork(): void {
    idle.add(this);
    this.handles.forEach((handle) => handle.unref());
    this.idleTimer = setTimeout(() => this.stop(), IDLE_MS).unref();
  }

  private stop(): void {
    idle.delete(this);
    this.child.kill();
    this.pipes.messages.destroy();
  }

  private get handles() {
    return [this.child, ...Object.values(this.pipes)];
  }
}

const idle = new Set<DecoderProcess>();

/** Starts a decoder now, so that it loads while the caller does other work. */
export function startDecoder(): void {
  if (idle.size === 0) new DecoderProcess().waitForWork();
}

export async function* decode(request: DecodeRequest): AsyncGenerator<DecoderMessage> {
  const [decoder = new DecoderProcess()] = idle;
  yield* decoder.decode(request);
}
