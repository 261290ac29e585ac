import { expect, test } from 'vitest';
import { MINUTE } from '@/constants/limits';
import { lineAt, linesOf } from './lines';

const NOON = new Date(2030, 4, 6, 12).getTime();
const TICKED = { state: 'sent', readBy: 0, readers: 1 };

const said = (senderId, minute, more = {}) => ({
  type: 'message',
  senderId,
  sentAt: NOON + minute * MINUTE,
  delivery: senderId === 'me' ? TICKED : null,
  ...more,
});
const notice = (kind, ...userIds) => ({ type: 'notice', notice: kind, userIds });

function lines(rows, setting = {}): any[] {
  const numbered = rows.map((row, index) => ({ key: String(index), index, ...row }));
  return linesOf(numbered, {
    hasOlder: true,
    hasNewer: false,
    firstUnread: null,
    inChannel: false,
    ...setting,
  });
}
const where = (all, flag) => all.filter((line) => line[flag]).map(({ key }) => Number(key));

test('a group ends with its sender, a pause, the unread line or a change of device', () => {
  const rows = [
    said('a', 0),
    said('a', 1),
    said('b', 1),
    said('b', 9),
    said('b', 9),
    said('b', 9),
    said('b', 9, { fromNewDevice: true }),
  ];
  expect(where(lines(rows, { firstUnread: 5 }), 'startsGroup')).toEqual([0, 2, 3, 5, 6]);
});

test('a day has one line, also when a waiting message has a slow clock', () => {
  const rows = [
    said('a', 719),
    said('a', 721),
    said('me', 715, { index: null }),
    said('me', 722, { index: null }),
  ];
  expect(where(lines(rows), 'startsDay')).toEqual([0, 1]);
});

test('ticks are put in words under the newest own message, and in a channel under each group', () => {
  const rows = [
    said('me', 0),
    said('me', 0),
    said('a', 0),
    said('me', 0),
    said('me', 0, { delivery: { state: 'queued' } }),
  ];
  expect(where(lines(rows), 'tellsDelivery')).toEqual([3]);
  expect(where(lines(rows, { hasNewer: true }), 'tellsDelivery')).toEqual([]);
  expect(where(lines(rows, { inChannel: true }), 'tellsDelivery')).toEqual([1, 3]);
});

test('a run of notices is one line, and locked history is explained once', () => {
  const all = lines([
    { type: 'locked' },
    notice('joined', 'a'),
    notice('newDevice', 'b'),
    notice('joined', 'c', 'a'),
    { type: 'locked' },
    said('a', 0),
  ]);
  expect(all).toMatchObject([
    { type: 'locked' },
    { notices: { joined: ['a', 'c'], newDevice: ['b'] } },
    { type: 'message' },
  ]);
  expect(lineAt(all, 4)).toBe(all[2]);
});
