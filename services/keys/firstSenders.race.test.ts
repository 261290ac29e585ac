import { expect, test } from 'vitest';
import { schoolForTests } from '../testing/testSchool';

const school = schoolForTests();

/** Holds each device's first matching request until all of them have made one. */
function meetAt(devices, matches) {
  let open;
  const gate = new Promise((resolve) => (open = resolve));
  const arrived = new Set();
  for (const device of devices) {
    device.network.intercept = async (request, send) => {
      if (matches(request)) {
        if (arrived.add(device).size === devices.length) open();
        await gate;
      }
      return send();
    };
  }
}

const isKeyUpload = ({ path }) => path.startsWith('/conversations/') && path.endsWith('/keys');

test.for([
  ['create the chat', ({ method, path }) => method === 'POST' && path === '/conversations'],
  ['upload a key', isKeyUpload],
])('two first senders who %s at once end with one chat and one key', async ([, matches]) => {
  const { ann, bob, chat } = await school.pair();
  expect(await bob.chats.directWith(school.id, ann.userId)).toBe(chat);
  for (const device of [ann, bob]) device.network.dropsEvent = () => true;
  meetAt([ann, bob], matches);

  await Promise.all([ann.say(chat, 'From Ann'), bob.say(chat, 'From Bob')]);
  await Promise.all([ann.sync(), bob.sync()]);
  expect((await ann.shown(chat)).sort()).toEqual(['From Ann', 'From Bob']);
  expect(await bob.shown(chat)).toEqual(await ann.shown(chat));
  expect(await bob.keyOf(chat)).toEqual({ ...(await ann.keyOf(chat)), version: 1 });
});

test('five senders after a key change adopt one key, and each one’s order holds', async () => {
  const staff = [];
  for (const name of ['Ann', 'Bob', 'Cat', 'Dev', 'Eve']) staff.push(await school.hire(name));
  const { chat } = await school.channel(...staff);
  meetAt(staff, isKeyUpload);
  const textsOf = (sender) => Array.from({ length: 10 }, (_, count) => `${sender}:${count}`);

  await Promise.all(
    staff.map(async (device, sender) => {
      for (const text of textsOf(sender)) await device.chats.send(chat, { text });
      await device.sent();
    }),
  );
  await Promise.all(staff.map((device) => device.sync()));
  const shown = await staff[0].shown(chat);
  for (const [sender, device] of staff.entries()) {
    expect(await device.shown(chat)).toEqual(shown);
    expect(shown.filter((text) => text.startsWith(`${sender}:`))).toEqual(textsOf(sender));
  }
});
