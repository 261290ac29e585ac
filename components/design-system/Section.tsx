import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/contexts/theme';
import { Text } from './Text';

export function SectionLabel({ children }: { children: string }): ReactNode {
  const styles = useStyles();
  return (
    <Text variant="section" color="textSoft" heading={2} style={styles.aside}>
      {children}
    </Text>
  );
}

type SectionProps = {
  label?: string;
  /** A line of explanation under the card. */
  note?: string;
  /** For free content. Without it, the children are rows with a line between them. */
  padded?: boolean;
  children: ReactNode;
};

/** A white card under a label in capitals. */
export function Section({ label, note, padded, children }: SectionProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {label ? <SectionLabel>{label}</SectionLabel> : null}
      <View style={[styles.card, padded && styles.padded]}>
        {padded
          ? children
          : Children.toArray(children).map((row, index) => (
              <View key={isValidElement(row) ? row.key : index} style={index > 0 && styles.divided}>
                {row}
              </View>
            ))}
      </View>
      {note ? (
        <Text variant="caption" color="textSoft" style={styles.aside}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles(({ colors, largeText }) => ({
  section: { gap: SPACE.sm },
  aside: { paddingHorizontal: SPACE.xs },
  card: {
    backgroundColor: colors.card,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    overflow: 'hidden',
  },
  padded: { padding: largeText ? SPACE.sm : SPACE.lg, gap: SPACE.lg },
  divided: { borderTopWidth: 1, borderColor: colors.hairline },
}));
