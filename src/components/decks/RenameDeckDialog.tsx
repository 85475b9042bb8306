import { useRef, useState, type ComponentRef, type ReactElement } from 'react';

import { CharacterCounter } from '@/components/ui/CharacterCounter';
import { Dialog } from '@/components/ui/Dialog';
import { FieldError } from '@/components/ui/FieldError';
import { TextField } from '@/components/ui/TextField';
import { TEXT_LIMITS } from '@/deck/limits';
import { normalizeLine } from '@/deck/text';
import { deckTitleSchema } from '@/validation/deckTitleSchema';

const TRUNCATION_MESSAGE = `Only the first ${TEXT_LIMITS.deckTitle} characters will be kept.`;
const SAVE_FAILURE_MESSAGE = "Couldn't save the title. Free up some storage and try again.";

interface Props {
  title: string;
  /** Shown in the dialog, because its backdrop would cover a toast. */
  hasSaveFailed?: boolean;
  /** Receives one non-empty line within the title limit, which differs from `title`. */
  onRename: (title: string) => void;
  /** Also called when the presenter confirms an unchanged title. */
  onCancel: () => void;
}

export function RenameDeckDialog({
  title,
  hasSaveFailed = false,
  onRename,
  onCancel,
}: Props): ReactElement {
  const fieldRef = useRef<ComponentRef<typeof TextField>>(null);
  const [text, setText] = useState(title);
  const result = deckTitleSchema.safeParse(text);
  const isTruncated = result.success && result.data !== normalizeLine(text);

  function submitTitle(): void {
    if (!result.success) return;
    if (result.data === title) onCancel();
    else onRename(result.data);
  }

  return (
    <Dialog
      title="Rename deck"
      confirmLabel="Save"
      isConfirmDisabled={!result.success}
      onShow={() => fieldRef.current?.focus()}
      onConfirm={submitTitle}
      onCancel={onCancel}>
      <TextField
        ref={fieldRef}
        selectTextOnFocus
        label="Deck title"
        placeholder="Deck title"
        maxLineCount={4}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitTitle}>
        <CharacterCounter text={text} maxLength={TEXT_LIMITS.deckTitle} />
      </TextField>
      {!result.success && <FieldError message={result.error.issues[0].message} />}
      {isTruncated && <FieldError message={TRUNCATION_MESSAGE} />}
      {hasSaveFailed && <FieldError message={SAVE_FAILURE_MESSAGE} />}
    </Dialog>
  );
}
