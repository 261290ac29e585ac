import { expect, test } from 'vitest';
import { remainsOf } from '../../testing/remains';
import { schoolForThisFile } from '../../testing/suite';

const { server, school } = await schoolForThisFile();
const { admin, id: schoolId } = school;

test("a channel's members are its team's, and a newcomer reads only what comes after", async () => {
  const [owner, newcomer] = await school.staff(2);
  const { teamId, channel } = await school.channel(owner);
  await owner.send(channel);
  for (const expectedVersion of [2, 2]) {
    await owner.call('addTeamMembers', { teamId, userIds: [newcomer.userId, newcomer.userId] });
    expect((await newcomer.conversation(channel)).keyVersion).toBe(expectedVersion);
  }
  const { id } = await owner.send(channel);
  expect(await newcomer.readAll(channel)).toMatchObject([{ id }]);

  await newcomer.call('removeTeamMember', { teamId, userId: newcomer.userId });
  expect(await newcomer.call('overview')).toMatchObject({ conversations: [], teams: [] });
  expect((await owner.conversation(channel)).keyVersion).toBe(3);
});

test('administrators see and manage a team that has lost its last owner', async () => {
  const [owner, member, outsider] = await school.staff(3);
  const { teamId } = await school.channel(owner, member);
  await school.remove(owner);
  const seenBy = async (actor) =>
    (await actor.call('listTeams', { schoolId })).teams.filter(({ id }) => id === teamId);
  expect(await seenBy(admin)).toMatchObject([{ ownerIds: [], memberIds: [member.userId] }]);
  expect(await seenBy(outsider)).toEqual([]);
  expect(await admin.outcome('setTeamOwner', { teamId, userId: outsider.userId, owner: true })).toBe(
    'notFound',
  );
  await admin.call('setTeamOwner', { teamId, userId: member.userId, owner: true });
  expect((await member.call('addChannel', { teamId, name: 'Rota', topic: '' })).channels).toHaveLength(2);
});

test('a new name reaches the members, and changes no key', async () => {
  const [owner, member] = await school.staff(2);
  const { teamId, channel } = await school.channel(owner, member);
  const heard = await member.listen();
  await owner.call('renameTeam', { teamId, name: ' Year  5 ' });
  await admin.call('updateChannel', { teamId, conversationId: channel, name: 'Outings', topic: 'Coaches' });
  await expect.poll(() => heard.named('membership:changed')).toHaveLength(2);
  expect(await member.call('overview')).toMatchObject({
    teams: [{ name: 'Year 5', channels: [{ name: 'Outings' }] }],
    conversations: [{ name: 'Outings', topic: 'Coaches', keyVersion: 1 }],
  });
});

test("an owner's rights end at their team, whatever conversation they name", async () => {
  const { a, b, chat } = await school.pair();
  const [{ teamId }, theirs] = [await school.channel(a), await school.channel(b, a)];
  for (const conversationId of [chat, theirs.channel]) {
    for (const name of ['updateChannel', 'deleteChannel'] as const)
      expect(await a.outcome(name, { teamId, conversationId, name: 'Mine', topic: '' })).toBe('notFound');
  }
});

test('a deletion erases entries, keys and files, and is told to all who were ever members', async () => {
  const [owner, member, leaver, outsider] = await school.staff(4);
  const { teamId, channel } = await school.channel(owner, member, leaver);
  const rota = (await owner.call('addChannel', { teamId, name: 'Rota', topic: '' })).channels.find(
    ({ id }) => id !== channel,
  )!.id;
  const objectKey = await member.upload(new Uint8Array(8));
  await member.send(channel, { objects: [objectKey] });
  await member.send(rota);
  await leaver.call('removeTeamMember', { teamId, userId: leaver.userId });

  await owner.call('deleteChannel', { teamId, conversationId: channel });
  await server.runChores();
  expect(await remainsOf(server, channel)).toEqual([]);
  expect(await server.store.get(objectKey)).toBeFalsy();
  expect(await member.readAll(rota)).toHaveLength(1);
  expect(await member.outcome('sendMessage', member.seal(channel))).toBe('notFound');
  await owner.call('addTeamMembers', { teamId, userIds: [outsider.userId] });
  for (const [person, deletedChannels] of [
    [member, [channel]],
    [leaver, [channel]],
    [outsider, []],
  ] as const)
    expect(await person.call('overview')).toMatchObject({ deletedChannels });

  await admin.call('deleteTeam', { teamId });
  const { teams, conversations, deletedChannels } = await member.call('overview');
  expect([teams, conversations, deletedChannels.sort()]).toEqual([[], [], [channel, rota].sort()]);
  expect(await remainsOf(server, rota)).toEqual([]);
  expect(await owner.outcome('deleteTeam', { teamId })).toBe('notFound');
});
