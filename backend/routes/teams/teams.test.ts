import { expect, test } from 'vitest';
import { schoolForThisFile } from '../../testing/suite';

const { school } = await schoolForThisFile();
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
