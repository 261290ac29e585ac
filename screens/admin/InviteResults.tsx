import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactNode } from 'react';
import { Banner, Button, type IconShape, Row } from '@/components/design-system';
import { LongList } from '@/components/LongList';
import type { Tone } from '@/constants/theme';
import { useTexts } from '@/contexts/appearance';
import type { Reading } from '@/services/people/staffList';
import type { InviteResult } from '@/types/admin';

type Outcome = InviteResult['outcome'] | Exclude<Reading, 'address'>;
export type LineResult = { line: number; text: string; outcome: Outcome };

/** In the order of the list, which starts with what the administrator must look at. */
const LOOKS: Record<Outcome, { icon: IconShape; tone: Tone }> = {
  invalid: { icon: CircleAlert, tone: 'danger' },
  unclear: { icon: CircleAlert, tone: 'danger' },
  noAddress: { icon: Minus, tone: 'warning' },
  repeat: { icon: Minus, tone: 'link' },
  alreadyMember: { icon: Minus, tone: 'link' },
  invited: { icon: Check, tone: 'success' },
};

/** Whatever was pasted by mistake may be one endless line. Any address fits. */
const excerptOf = (text: string): string => text.replace(/^(.{254}).+/su, '$1…');

export const needsCorrecting = ({ outcome }: LineResult): boolean => LOOKS[outcome].tone === 'danger';

export function InviteResults({ results, onHide }: { results: LineResult[]; onHide(): void }): ReactNode {
  const { invite: texts } = useTexts().admin;
  const groups = (Object.keys(LOOKS) as Outcome[]).map((outcome) => ({
    outcome,
    lines: results.filter((result) => result.outcome === outcome),
  }));
  const summary = [...groups]
    .reverse()
    .filter(({ outcome, lines }) => outcome === 'invited' || lines.length > 0)
    .map(({ outcome, lines }) => texts.counts[outcome](lines.length))
    .join(', ');
  const anyWrong = results.some(needsCorrecting);
  const allWell = !anyWrong && results.some(({ outcome }) => outcome === 'invited');
  return (
    <>
      <Banner
        spoken
        tone={allWell ? 'success' : 'warning'}
        message={anyWrong ? `${summary}. ${texts.leftInField}` : summary}
      >
        <Button label={texts.hideResults} kind="secondary" onPress={onHide} />
      </Banner>
      <LongList
        items={groups.flatMap(({ lines }) => lines)}
        renderRow={({ line, text, outcome }, index) => (
          <Row
            key={index}
            {...LOOKS[outcome]}
            title={excerptOf(text)}
            subtitle={`${texts.line(line)} · ${texts.outcomes[outcome]}`}
          />
        )}
      />
    </>
  );
}
