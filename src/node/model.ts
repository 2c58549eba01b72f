import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { readFile, stat } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { parseManifest, type Manifest, type ModelEntry, type ModelKind } from '../media/manifest';
import { loadRecogniser, wrapOrtSession, type ModelSession, type Recogniser } from '../recognition';
import { InputError, messageOf, unreadable } from './errors';

/** This file and the built command both lie two folders below the package's root. */
export const BUNDLED_MODELS = fileURLToPath(new URL('../../models', import.meta.url));

const unusable = (what: string) => (error: unknown) => {
  throw new InputError(`${what} is damaged or is another kind of model (${messageOf(error).replace(/\.$/, '')}).`);
};

export async function openSession(path: string): Promise<ModelSession> {
  await stat(path).catch(unreadable(`The model ${path}`));
  process.env.ORT_DISABLE_TELEMETRY = '1';
  const ort: typeof import('onnxruntime-node') = createRequire(import.meta.url)('onnxruntime-node');
  // One thread: the model runs on small chunks, where more threads only wait on each other.
  const options = { intraOpNumThreads: 1, interOpNumThreads: 1, logSeverityLevel: 4 } as const;
  return wrapOrtSession(ort, await ort.InferenceSession.create(path, options).catch(unusable(`The model ${path}`)));
}

export async function loadModelFile(words: string, endings?: string): Promise<Recogniser> {
  const sessions = [await openSession(words), endings ? await openSession(endings) : undefined] as const;
  return loadRecogniser(...sessions).catch(unusable(`The model ${endings ? `${words} or ${endings}` : words}`));
}

async function sha256(path: string): Promise<string> {
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(path, { highWaterMark: 1 << 20 })) hash.update(chunk);
  return hash.digest('hex');
}

export async function readManifest(folder: string): Promise<Manifest> {
  const file = join(folder, 'manifest.json');
  const text = await readFile(file, 'utf8').catch(unreadable(`The model manifest ${file}`));
  try {
    return parseManifest(JSON.parse(text));
  } catch (error) {
    throw new InputError(`The model manifest ${file} is damaged (${messageOf(error)}).`);
  }
}

/** The path of a model in a folder's manifest, once its checksum matches. */
export async function verifiedModelFile(folder: string, entry: ModelEntry): Promise<string> {
  const path = fileURLToPath(new URL(entry.url, pathToFileURL(join(folder, 'manifest.json'))));
  if ((await sha256(path).catch(unreadable(`The model ${path}`))) !== entry.sha256) {
    throw new InputError(`The model ${path} is damaged: its checksum is not the manifest's. Get a fresh copy.`);
  }
  return path;
}

export async function modelFile(kind: ModelKind, folder = BUNDLED_MODELS): Promise<string> {
  const entry = (await readManifest(folder))[kind];
  if (!entry) throw new InputError(`${join(folder, 'manifest.json')} names no ${kind} model.`);
  return verifiedModelFile(folder, entry);
}

export async function loadWordsModel(folder = BUNDLED_MODELS): Promise<Recogniser> {
  return loadModelFile(await modelFile('words', folder));
}
