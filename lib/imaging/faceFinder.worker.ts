import { setWasmPaths } from '@tensorflow/tfjs-backend-wasm';
import * as tf from '@tensorflow/tfjs-core';
import type { Sighting } from '@/services/faces/merge';
import { failingAs, ImageError } from '@/services/images/errors';
import { FaceNetwork, type Pass } from './faceNetwork';
import { answerQuestions, WORKER_FOLDER } from './workerCalls';

const FOLDER = `/${WORKER_FOLDER}/`;

async function download(name: string): Promise<Response> {
  const response = await fetch(FOLDER + name);
  if (!response.ok) throw new ImageError('notLoaded');
  return response;
}

async function loadNetwork(): Promise<FaceNetwork> {
  // Threads would be started from a blob, which the content security policy forbids.
  tf.env().set('WASM_HAS_MULTITHREAD_SUPPORT', false);
  setWasmPaths(FOLDER);
  const [isReady, [manifest], weights] = await Promise.all([
    tf.setBackend('wasm'),
    download('faceWeights.json').then((response): Promise<tf.io.WeightsManifestConfig> => response.json()),
    download('faceWeights.bin').then((response) => response.arrayBuffer()),
  ]);
  if (!isReady || !manifest) throw new ImageError('notLoaded');
  return new FaceNetwork(tf.io.decodeWeights(weights, manifest.weights));
}

const loading = failingAs('notLoaded', loadNetwork);
// A failure is reported with the answer.
loading.catch(() => undefined);

answerQuestions('failed', async (passes: Pass[]): Promise<Sighting[][]> => {
  const network = await loading;
  return passes.map((pass) => network.look(pass));
});
