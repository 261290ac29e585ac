import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconShape, Tap, Text } from '@/components/design-system';
import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles, useTheme } from '@/contexts/theme';

type SegmentedControlProps<Value> = {
  label: string;
  options: readonly { value: Value; label: string; icon?: IconShape }[];
  value: Value;
  onChange(value: Value): void;
  maxScale?: number;
};

/** Switches between modes. Segments that don't fit go on to a new line. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  maxScale,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const { largeText } = useTheme();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const selected = option.value === value;
        const color = selected ? 'onFill' : 'textSoft';
        return (
          <Tap
            key={option.value}
            role="tab"
            label={option.label}
            aria-selected={selected}
            reachedByArrows={!selected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, selected && styles.selected]}
          >
            {option.icon && !largeText && <Icon shape={option.icon} size={18} color={color} />}
            <Text variant="detail" strong centered color={color} maxScale={maxScale}>
              {option.label}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 2,
    padding: 2,
    borderRadius: RADIUS.control,
    backgroundColor: colors.inset,
  },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.control - 2,
  },
  selected: { backgroundColor: colors.fillEnd },
}));
