import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { appOn, type App } from '../browser/app';
import { tempFolder } from '../support';
import { openBrowser, type OpenBrowser } from '../support/browser';
import type { Network } from './network';

export interface Launch {
  /** Left out, the microphone is denied. */
  microphone?: Float32Array;
  /** Sets the device's clock, which then runs on. */
  now?: string;
}

/** Watches what the browser plays and shows, without changing it. A string, so that no compiler helper gets in. */
const OBSERVER = `
  window.played = [];
  window.notified = [];
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function () {
    const source = this.src;
    const record = () => this.src === source && played.push({ source, seconds: this.duration });
    this.addEventListener('ended', record, { once: true, capture: true });
    return play.call(this);
  };
  window.Notification = new Proxy(Notification, {
    construct(Real, args) {
      const notification = new Real(...args);
      notified.push(notification.body);
      return notification;
    },
  });`;

/** One user's device. Its data lasts from launch to launch, since Chromium takes a new recording only at its start. */
export class Phone {
  private readonly profile = tempFolder();
  private readonly addresses: string[] = [];
  private readonly crashes: string[] = [];
  private browser?: OpenBrowser;
  app: App;

  constructor(readonly network: Network) {}

  /** Starts the browser on a blank page. */
  async start({ microphone, now }: Launch = {}): Promise<App> {
    await this.close();
    const options = { microphone, profile: this.profile, permissions: ['notifications'], timezoneId: 'UTC' };
    const { context, page } = (this.browser = await openBrowser(options));
    context.on('request', (request) => this.addresses.push(request.url()));
    page.on('websocket', (socket) => this.addresses.push(socket.url()));
    page.on('pageerror', (error) => this.crashes.push(error.message));
    await context.addInitScript(OBSERVER);
    if (now) await context.clock.install({ time: new Date(`${now}Z`) });
    return (this.app = appOn(page));
  }

  /** Starts the browser and opens the app on Today, with the model ready. */
  async launch(options?: Launch): Promise<App> {
    const app = await this.start(options);
    await app.open(this.network.url);
    return app;
  }

  /** Waits until the app has stored its own files, turns the connection off, and opens the app again. */
  async airplaneMode() {
    await this.app.page.waitForFunction('navigator.serviceWorker.controller?.state === "activated"');
    this.network.blocks = () => true;
    await this.browser.context.setOffline(true);
    await this.app.page.reload();
  }

  async connect() {
    this.network.blocks = () => false;
    await this.browser.context.setOffline(false);
  }

  /** Launches, recites from the start of Today, and stays on Result. */
  async recite(microphone: Float32Array, passage: Parameters<App['pick']>, now?: string): Promise<App> {
    const app = await this.launch({ microphone, now });
    await app.pick(...passage);
    await app.record(microphone);
    await app.score();
    return app;
  }

  /** Waits until so many sounds have played to their end. */
  async played(count: number): Promise<{ source: string; seconds: number }[]> {
    await this.app.page.waitForFunction(`played.length >= ${count}`);
    return this.app.page.evaluate('played');
  }

  recordings(): Promise<string[]> {
    return this.app.page.evaluate(`navigator.storage.getDirectory()
      .then((root) => root.getDirectoryHandle('recordings'))
      .then((folder) => Array.fromAsync(folder.keys()))`);
  }

  /** Every request was a bare GET for one of the app's own files, a model or reference audio, and nothing crashed. */
  assertPrivateAndSound(appFolder: string) {
    const { url, requests } = this.network;
    const isLocal = (address: string) => /^(blob|data):/.test(address) || address.startsWith(`${url}/`);
    assert.deepEqual(
      this.addresses.filter((address) => !isLocal(address)),
      [],
      'requests went to another host',
    );
    const media = /^\/(models\/[\w.-]+|audio\/(\d{6}|words\/\d+_\d+_\d+)\.mp3)$/;
    const reloadedScreen = /^\/\?[a-z]+$/i;
    const isExpected = (path: string) =>
      media.test(path) || reloadedScreen.test(path) || existsSync(join(appFolder, decodeURIComponent(path)));
    assert.ok(requests.length > 0);
    assert.deepEqual(
      requests.filter(({ method, path, hasBody }) => method !== 'GET' || hasBody || !isExpected(path)),
      [],
    );
    assert.deepEqual(this.crashes, []);
  }

  async close() {
    await this.browser?.close();
    this.browser = undefined;
  }
}
