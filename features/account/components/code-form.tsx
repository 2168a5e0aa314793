import { useState, type ReactElement } from 'react';
import { MAX_TYPED_CODE_LENGTH } from '@embroidery/server/contract';
import { Button } from '@/components/ui/button';
import { TextField } from '@/components/ui/text-field';
import { useAction } from '@/hooks/use-action';
import { errorMessage } from '@/utils/error-message';

interface Props {
  label: string;
  action: string;
  /** A failure is shown beside the field. */
  onSubmit: (typed: string) => Promise<void>;
}

export function CodeForm({ label, action, onSubmit }: Props): ReactElement {
  const [typed, setTyped] = useState('');
  const [problem, setProblem] = useState<string>();
  const submit = useAction(
    () => {
      setProblem(undefined);
      return onSubmit(typed);
    },
    (error) => setProblem(errorMessage(error)),
  );
  return (
    <>
      <TextField
        label={label}
        value={typed}
        error={problem}
        onChangeText={setTyped}
        onSubmitEditing={() => submit.run()}
        maxLength={MAX_TYPED_CODE_LENGTH}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Button label={action} isDisabled={typed.trim() === ''} isBusy={submit.isBusy} onPress={submit.run} />
    </>
  );
}
