import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hash from 'lucide-react-native/icons/hash';
import { type ReactNode, useState } from 'react';
import { useTexts } from '@/contexts/appearance';
import { type Destination, useDestinations } from '@/contexts/useDestinations';
import { Icon, NoResults, Row, type RowProps } from './design-system';
import { SearchField } from './form';
import { LongList } from './LongList';

export function DestinationRow({ place, ...rest }: { place: Destination } & Partial<RowProps>): ReactNode {
  const picture = place.type === 'channel' ? { icon: Hash } : { avatar: place.title };
  return <Row title={place.title} subtitle={place.subtitle} {...picture} {...rest} />;
}

type Choice = { chosen: Destination | null; onChoose(place: Destination): void };

function Group({
  label,
  places,
  chosen,
  onChoose,
}: Choice & { label: string; places: Destination[] }): ReactNode {
  function renderRow(place: Destination): ReactNode {
    const selected = place.key === chosen?.key;
    return (
      <DestinationRow
        key={place.key}
        place={place}
        aria-pressed={selected}
        onPress={() => onChoose(place)}
        mark={<Icon shape={selected ? CircleCheck : Circle} color={selected ? 'link' : 'outline'} />}
      />
    );
  }
  return <LongList label={label} items={places} renderRow={renderRow} />;
}

export function DestinationList(choice: Choice): ReactNode {
  const texts = useTexts().conversationPicker;
  const [query, setQuery] = useState('');
  const { conversations, colleagues } = useDestinations(query);
  return (
    <>
      <SearchField value={query} onChangeText={setQuery} />
      <Group label={texts.conversations} places={conversations} {...choice} />
      <Group label={texts.colleagues} places={colleagues} {...choice} />
      {conversations.length + colleagues.length === 0 && (
        <NoResults>{query.trim() ? texts.noMatch : texts.nobody}</NoResults>
      )}
    </>
  );
}
