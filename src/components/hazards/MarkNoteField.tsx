import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { showSaveFailure } from '@/components/feedback/saveFailure';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { useAppDispatch } from '@/store/hooks';
import { setMarkNote } from '@/store/marks/markActions';
import { MAX_NOTE_LENGTH } from '@/store/marks/markRules';
import type { HazardMark } from '@/store/marks/marksSlice';
import { spacing } from '@/theme';

/** Open for "other", where the note says what the hazard is. Each keystroke is stored. */
export function MarkNoteField({ mark }: { mark: HazardMark }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [note, setNote] = useState(mark.note);
  const [hadNote] = useState(mark.note !== '');
  const [isRequested, setIsRequested] = useState(false);

  function changeNote(text: string): void {
    setNote(text);
    setIsRequested(true);
    dispatch(setMarkNote(mark.id, text)).catch(showSaveFailure);
  }

  if (!isRequested && !hadNote && mark.category !== 'other') {
    return (
      mark.category && (
        <Button
          variant='text'
          size='compact'
          icon='plus'
          label={t('summary.mark.addNote')}
          onPress={() => setIsRequested(true)}
          style={styles.addButton}
        />
      )
    );
  }
  return (
    <TextField
      multiline
      autoFocus={isRequested}
      label={t('summary.mark.noteLabel')}
      value={note}
      maxLength={MAX_NOTE_LENGTH}
      hint={t('summary.mark.noteCounter', {
        length: note.length,
        maxLength: MAX_NOTE_LENGTH,
      })}
      returnKeyType='done'
      submitBehavior='blurAndSubmit'
      textAlignVertical='top'
      onChangeText={changeNote}
    />
  );
}

const styles = StyleSheet.create({
  addButton: {
    alignSelf: 'flex-start',
    marginVertical: -spacing.sm,
    paddingHorizontal: spacing.md,
  },
});
