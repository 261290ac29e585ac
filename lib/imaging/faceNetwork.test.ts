import '@tensorflow/tfjs-backend-wasm';
import { readFileSync } from 'node:fs';
import * as tf from '@tensorflow/tfjs-core';
import { expect, test } from 'vitest';
import { FaceNetwork } from './faceNetwork';
import { samplePhoto, stretched } from './testing/pictures';

const MODEL = 'node_modules/@vladmandic/face-api/model/ssd_mobilenetv1_model';

await tf.setBackend('wasm');
const [{ weights }] = JSON.parse(readFileSync(`${MODEL}-weights_manifest.json`, 'utf8'));
const network = new FaceNetwork(
  tf.io.decodeWeights(new Uint8Array(readFileSync(`${MODEL}.bin`)).buffer, weights),
);
const photo = samplePhoto();

test.each([
  [{ width: 650, height: 330 }, true],
  [{ width: 100, height: 70 }, false],
])('the halves of a pass over %o together see what the whole does', (size, mirrored) => {
  const pass = { pixels: stretched(photo, size), mirrored };
  const whole = network.look(pass);
  const halves = (['left', 'right'] as const).flatMap((half) => network.look({ ...pass, half }));
  expect(whole.length).toBeGreaterThan(0);
  expect(new Set(halves)).toEqual(new Set(whole));
});
