import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';

import { Dialog } from './Dialog';

interface NameDialogProps {
  title: string;
  label: string;
  initialName: string;
  maxLength: number;
  /** Resolves to an error message to show beside the field, or to null, which closes the dialog. */
  onSubmit(name: string): Promise<string | null>;
  onClose(): void;
}

/** Asks for one name. Mount it to show it. */
export function NameDialog({
  title,
  label,
  initialName,
  maxLength,
  onSubmit,
  onClose,
}: NameDialogProps) {
  const { t } = useTranslation();
  const [name, setName] = useState(initialName);
  const [error, setError] = useState<string>();
  const [isSaving, setIsSaving] = useState(false);

  async function submitName(): Promise<void> {
    setIsSaving(true);
    const message = await onSubmit(name).catch(() => t('common.saveFailed'));
    setIsSaving(false);
    if (message) setError(message);
    else onClose();
  }

  function changeName(text: string): void {
    setName(text);
    setError(undefined);
  }

  // A stray tap on the backdrop must not discard typed text; Cancel does.
  function closeIfUnchanged(): void {
    if (name === initialName) onClose();
  }

  return (
    <Dialog title={title} onClose={closeIfUnchanged}>
      <TextField
        autoFocus
        selectTextOnFocus
        label={label}
        value={name}
        error={error}
        maxLength={maxLength}
        returnKeyType='done'
        onChangeText={changeName}
        onSubmitEditing={submitName}
      />
      <Button
        label={t('common.save')}
        isLoading={isSaving}
        onPress={submitName}
      />
      <Button
        variant='secondary'
        label={t('common.cancel')}
        onPress={onClose}
      />
    </Dialog>
  );
}
