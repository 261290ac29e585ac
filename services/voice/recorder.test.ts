import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { SECOND } from '@/constants/limits';
import { Recorder } from './recorder';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function microphone() {
  const startedAt = Date.now();
  let takenAt: number | undefined;
  const seconds = () => ((takenAt ?? Date.now()) - startedAt) / SECOND;
  return {
    seconds,
    isRunning: () => takenAt === undefined,
    stop: vi.fn(async () => ({ bytes: Uint8Array.of(1), type: 'audio/mp4' as const, seconds: seconds() })),
    ring: () => (takenAt = Date.now()),
  };
}

async function recording() {
  const source = microphone();
  const recorder = new Recorder(async () => source);
  await recorder.start();
  return { recorder, source };
}

test('a call interrupts a recording at 20 s: the 20 s are in the preview', async () => {
  const { recorder, source } = await recording();
  await vi.advanceTimersByTimeAsync(20 * SECOND);
  expect(recorder.take.getState()).toEqual({ stage: 'recording', seconds: 20 });
  source.ring();
  await vi.advanceTimersByTimeAsync(60 * SECOND);
  expect(recorder.take.getState()).toMatchObject({ ending: 'interrupted', clip: { seconds: 20 } });
});

test('it stops by itself at five minutes', async () => {
  const { recorder, source } = await recording();
  await vi.advanceTimersByTimeAsync(400 * SECOND);
  expect(recorder.take.getState()).toMatchObject({ ending: 'limit', clip: { seconds: 300 } });
  expect(source.stop).toHaveBeenCalledOnce();
});

test('a microphone that is granted after the sheet was closed is freed at once', async () => {
  const source = microphone();
  const recorder = new Recorder(async () => source);
  const starting = recorder.start();
  recorder.discard();
  await starting;
  expect(recorder.take.getState()).toEqual({ stage: 'idle' });
  expect(source.stop).toHaveBeenCalledOnce();
});

test('a recording that is discarded while it is being finished does not come back', async () => {
  const { recorder } = await recording();
  await vi.advanceTimersByTimeAsync(SECOND);
  const stopping = recorder.stop();
  recorder.discard();
  await stopping;
  expect(recorder.take.getState()).toEqual({ stage: 'idle' });
});

test.each([
  ['denied', async () => 'denied' as const],
  ['failed', () => Promise.reject(new Error('No microphone'))],
  ['failed', async () => microphone()],
])('with no sound to keep, it ends as %s', async (stage, start) => {
  const recorder = new Recorder(start);
  await recorder.start();
  await recorder.stop();
  expect(recorder.take.getState()).toEqual({ stage });
});
