import type { Actor } from '../../testing/actor';

/** All that a device can fetch of its conversations, which no upgrade or restore may change. */
export async function readEverything(reader: Actor) {
  const { conversations, teams } = await reader.call('overview');
  const held = conversations.map(async ({ id, name, head, members }) => {
    const log = await reader.readAll(id);
    const wanted = [{ conversationId: id, version: 1 }];
    const keys = await reader.call('fetchKeys', { deviceId: reader.deviceId, wanted });
    const files = log
      .flatMap(({ objects }) => objects)
      .map((objectKey) => reader.call('download', { objectKey }));
    return {
      id,
      name,
      head,
      members,
      log,
      keys,
      files: (await Promise.all<Buffer>(files)).map((file) => file.toString('hex')),
    };
  });
  return { teams, conversations: await Promise.all(held) };
}
