import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import express from 'express';
import { parseManifest } from '../../../src/media';
import { pcmWav } from '../../../src/recording/wav';
import { root, tempFolder } from '../../support';

const MODELS = join(root, 'models');
const wordsModel = () => parseManifest(JSON.parse(readFileSync(join(MODELS, 'manifest.json'), 'utf8'))).words.url;

export const microphoneTone = (length: number, sampleRate: number) =>
  Float32Array.from({ length }, (_, i) => Math.sin((2 * Math.PI * 440 * i) / sampleRate) / 4);

export function contractRoutes() {
  const folder = tempFolder();
  writeFileSync(join(folder, 'digits'), '0123456789');
  writeFileSync(join(folder, 'tone.wav'), pcmWav(microphoneTone(4800, 16000)));
  const head = { 'Content-Range': 'bytes 2-5/10', 'Content-Length': 4, 'Content-Type': 'application/octet-stream' };
  return express()
    .use(express.static(folder))
    .get('/words.onnx', (_, response) => response.sendFile(wordsModel(), { root: MODELS }))
    .get('/stall', (_, response) => void response.writeHead(206, head).write('23'))
    .get('/cut', (_, response) => void response.writeHead(206, head).write('23', () => response.destroy()));
}
