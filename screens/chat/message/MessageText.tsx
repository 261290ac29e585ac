import { direction } from 'direction';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/design-system';
import type { Named } from '@/services/chats/mentions';
import { splitLinks } from '@/utils/splitLinks';
import { WithMentions } from '../mentions/WithMentions';
import { linkProps } from './linkProps';

type MessageTextProps = { text: string; mentioned: Named[]; onFill: boolean };

/** A message's words, with its links, in the direction of its first letter. */
export function MessageText({ text, mentioned, onFill }: MessageTextProps): ReactNode {
  const rightToLeft = direction(/\p{L}/u.exec(text)?.[0] ?? '') === 'rtl';
  return (
    <Text
      color={onFill ? 'onFill' : 'text'}
      style={[styles.text, rightToLeft ? styles.rightToLeft : styles.leftToRight]}
    >
      {splitLinks(text).map(({ text: stretch, href }, index) =>
        href ? (
          <Text key={index} color={onFill ? 'onFill' : 'link'} style={styles.link} {...linkProps(href)}>
            {stretch}
          </Text>
        ) : (
          <WithMentions key={index} text={stretch} people={mentioned} onFill={onFill} />
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { flexGrow: 1 },
  leftToRight: { writingDirection: 'ltr', textAlign: 'left' },
  rightToLeft: { writingDirection: 'rtl', textAlign: 'right' },
  link: { textDecorationLine: 'underline' },
});
