import type { ReactNode } from 'react';
import { Button, Row } from '@/components/design-system';
import { LongList } from '@/components/LongList';
import { useTexts } from '@/contexts/appearance';
import { confirm, notify } from '@/contexts/dialogs';
import { useDirectory, useMessenger, useSchool } from '@/contexts/messenger';
import { attempt } from '@/contexts/useAction';
import type { Colleague } from '@/services/storage/state';

export function StaffList(): ReactNode {
  const texts = useTexts().admin.staff;
  const { api, sync, userId } = useMessenger();
  const { schoolId } = useSchool();

  async function remove({ id, displayName, email }: Colleague): Promise<void> {
    const question = { title: texts.question(displayName), message: `${email}\n\n${texts.warning}` };
    if (!(await confirm({ ...question, confirmLabel: texts.remove, danger: true }))) return;
    await api.call('removeMember', { schoolId, userId: id });
    notify(texts.removed(displayName));
    sync.soon();
  }

  return (
    <LongList
      label={texts.title}
      items={useDirectory()}
      renderRow={({ person, subtitle }) => (
        <Row
          key={person.id}
          avatar={person.displayName}
          title={person.displayName}
          subtitle={person.role === 'admin' ? `${subtitle} · ${texts.administrator}` : subtitle}
          action={
            person.id !== userId && (
              <Button
                kind="quiet"
                label={texts.removeOf(person.displayName)}
                shortLabel={texts.remove}
                onPress={() => attempt(remove(person))}
              />
            )
          }
        />
      )}
    />
  );
}
