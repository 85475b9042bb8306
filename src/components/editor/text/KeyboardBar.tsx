import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CharacterCounter } from '@/components/ui/CharacterCounter';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { TextButton } from '@/components/ui/TextButton';
import { canAddPoint, getFieldLimit, type TextTarget } from '@/deck/slideText';
import { getAdjacentTarget } from '@/deck/textDraft';
import { useDocumentStore, useEditorStores, useTextStore } from '@/hooks/editor/useEditorStores';
import { getCurrentSlide } from '@/store/editor/documentStore';
import { colors, SCREEN_MARGIN } from '@/theme';

interface Props {
  target: TextTarget;
}

function DraftCounter({ target: { field, index } }: Props): ReactElement {
  const text = useTextStore((state) => state.draft[field][index]);
  return <CharacterCounter text={text} maxLength={getFieldLimit(field)} />;
}

export function KeyboardBar({ target }: Props): ReactElement {
  const { moveFocus, addPoint, stopEditing } = useEditorStores().textStore.getState();
  const layout = useDocumentStore((state) => getCurrentSlide(state).layout);
  const isFirst = useTextStore(({ draft }) => !getAdjacentTarget(draft, layout, target, -1));
  const isLast = useTextStore(({ draft }) => !getAdjacentTarget(draft, layout, target, 1));
  const acceptsPoint = useTextStore(({ draft }) => canAddPoint({ layout, points: draft.points }));

  return (
    <View role="toolbar" style={styles.bar}>
      <IconButton
        variant="plain"
        icon={ChevronUp}
        label="Previous field"
        disabled={isFirst}
        onPress={() => moveFocus(-1)}
      />
      <IconButton
        variant="plain"
        icon={ChevronDown}
        label="Next field"
        disabled={isLast}
        onPress={() => moveFocus(1)}
      />
      {acceptsPoint && target.field !== 'speakerNotes' && (
        <Chip tone="info" label="+ point" onPress={addPoint} />
      )}
      <View style={styles.counter}>
        <DraftCounter target={target} />
      </View>
      <TextButton label="Done" onPress={stopEditing} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 6,
    paddingRight: SCREEN_MARGIN,
    paddingVertical: 2,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  counter: { flex: 1, alignItems: 'flex-end', paddingRight: SCREEN_MARGIN },
});
