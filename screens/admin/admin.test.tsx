import { fireEvent, screen } from '@testing-library/react-native';
import { fakeSchool } from '@/components/testing/fakeSchool';
import { press } from '@/components/testing/press';
import { renderScreen } from '@/components/testing/renderScreen';
import { AdminScreen } from './AdminScreen';

const ok = (body) => ({ status: 200, body });

async function showAdmin(answers) {
  const lists = { listInvitations: () => ok({ invitations: [] }), listGroup: () => ok({ schools: [] }) };
  const { client } = await fakeSchool({ role: 'admin', answers: { ...lists, ...answers } });
  renderScreen(<AdminScreen />, { client, appearance: { textScale: 3.5 } });
  await screen.findByRole('button', { name: 'Add a school' });
}

test('a thousand pasted rows go in one request, and what is wrong comes first', async () => {
  const invite = jest.fn(({ emails }) =>
    ok({ results: emails.map((email) => ({ email, outcome: 'invited' })) }),
  );
  await showAdmin({ invite });
  const rows = Array.from({ length: 1000 }, (_, index) => `Teacher ${index}\tt${index}@example.org`);
  fireEvent.changeText(
    screen.getByLabelText('Email addresses'),
    [...rows, 'Zoë\tzoë@example.org'].join('\n'),
  );
  await press('Invite');

  await screen.findByText(/^1000 invited, 1 invalid\./);
  expect(invite).toHaveBeenCalledTimes(1);
  expect(screen.getAllByText(/^Line \d+/)[0]).toHaveTextContent('Line 1001 · Not a valid email address');
  expect(screen.getByLabelText('Email addresses')).toHaveDisplayValue('zoë@example.org');
});

test('nobody is removed without a yes', async () => {
  const removeMember = jest.fn(() => ok({}));
  await showAdmin({ removeMember });
  await press('Remove Ben Okafor');
  await screen.findByText('Remove Ben Okafor from Linden School?');
  await press('Cancel');
  await screen.findByRole('button', { name: 'Remove Ben Okafor' });
  expect(removeMember).not.toHaveBeenCalled();
});

test('the last administrator is told why they cannot step down', async () => {
  await showAdmin({ setMemberRole: () => ({ status: 409, body: { code: 'lastAdmin', message: '' } }) });
  await press(/^Ada Lovelace/);
  await press(/^Administrator/, 'switch');
  await press('End role');
  await screen.findByText(/A school needs an administrator/, { includeHiddenElements: true });
});
