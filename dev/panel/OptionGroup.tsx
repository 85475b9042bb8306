import { Chip } from '@/components/ui/Chip';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SpringPressable } from '@/components/ui/SpringPressable';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

interface Props<Value extends string> {
  title: string;
  labels: Record<Value, string>;
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function OptionGroup<Value extends string>({
  title,
  labels,
  selectedValue,
  onSelect,
}: Props<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={title} style={styles.group}>
      <SectionLabel label={title} />
      <View style={styles.options}>
        {(Object.keys(labels) as Value[]).map((value) => (
          <SpringPressable
            key={value}
            role="radio"
            aria-label={labels[value]}
            aria-checked={value === selectedValue}
            onPress={() => onSelect(value)}
            style={styles.option}>
            <Chip label={labels[value]} tone={value === selectedValue ? 'info' : undefined} />
          </SpringPressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 4 },
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  option: { paddingVertical: 6 },
});
