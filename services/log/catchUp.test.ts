import { expect, test } from 'vitest';
import { LIMITS } from '@/constants/limits';
import { lost } from '../testing/faultyNetwork';
import { schoolForTests } from '../testing/testSchool';

const school = schoolForTests();
/** About fifty of these fill a page. */
const TEXTS = Array.from({ length: 110 }, (_, index) => `${index} `.padEnd(LIMITS.textLength, '語'));

test('each page is asked for once, before the last is stored, and a lost one loses nothing', async () => {
  const { ann, bob, chat } = await school.pair();
  bob.network.dropsEvent = () => true;
  await bob.settle();
  bob.network.intercept = lost;
  for (const text of TEXTS) await ann.say(chat, text);

  const heldWhenAsked = [];
  bob.network.intercept = (request, send) => {
    if (request.path !== '/conversations/read') return send();
    return heldWhenAsked.push(bob.state.progress[chat]?.position ?? 0) === 3 ? lost() : send();
  };
  await bob.sync().catch(() => undefined);
  await bob.sync();
  const [, , firstPage, twoPages] = heldWhenAsked;
  expect(heldWhenAsked).toEqual([0, 0, firstPage, twoPages]);
  expect([firstPage > 0, twoPages]).toEqual([true, 2 * firstPage]);
  expect((await bob.messages(chat)).map(({ text }) => text)).toEqual(TEXTS);
});
