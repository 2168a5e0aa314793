import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { useState, type ReactElement } from 'react';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { Text } from '@/components/ui/text';
import { useAction } from '@/hooks/use-action';
import { copyText } from '@/services/clipboard';
import { errorMessage } from '@/utils/error-message';
import { confirmSignInCode } from '../account-actions';
import { useCodeToSave } from '../stores/code-to-save';

export function SignInCodeDialog({ code }: { code: string }): ReactElement {
  const [problem, setProblem] = useState<string>();
  const [isCopied, setIsCopied] = useState(false);
  const showProblem = (error: unknown) => setProblem(errorMessage(error));
  const copy = useAction(() => copyText(code).then(() => setIsCopied(true)), showProblem);
  const confirm = useAction(() => confirmSignInCode(code), showProblem);
  return (
    <Dialog
      title="Save your sign-in code"
      message="It signs you in next time, on any phone. Keep it somewhere safe. Once you confirm, older codes stop working."
      closeLabel="Later"
      onClose={() => useCodeToSave.setState({ code: null })}
    >
      <Text selectable variant="strong" className="py-2 text-center">
        {code}
      </Text>
      {problem ? <Banner tone="danger" message={problem} /> : null}
      <Button variant="soft" icon={isCopied ? Check : Copy} label={isCopied ? 'Copied' : 'Copy'} onPress={copy.run} />
      <Button label="I have saved it" isBusy={confirm.isBusy} onPress={confirm.run} />
    </Dialog>
  );
}
