import { zodResolver } from '@hookform/resolvers/zod';
import { tagFormSchema } from '@quiltday/core/diary/tags';
import type { PropsWithChildren, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { FormTextField } from './TextField';

interface NewTagSheetProps extends PropsWithChildren {
  title: string;
  hint: string;
  /** Receives the normalized tag. */
  onAdd: (tag: string) => void;
  onClose: () => void;
}

export function NewTagSheet({ title, hint, onAdd, onClose, children }: NewTagSheetProps): ReactNode {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(tagFormSchema),
    defaultValues: { name: '' },
  });
  const submitForm = handleSubmit(({ name }) => {
    onAdd(name);
    onClose();
  });
  return (
    <Sheet title={title} hasInput={formState.isDirty} onClose={onClose}>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        hint={hint}
        returnKeyType="done"
        onSubmitEditing={() => void submitForm()}
      />
      <Button label="Add" onPress={() => void submitForm()} />
      {children}
    </Sheet>
  );
}
