import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { useState, type ReactElement } from 'react';
import { normalizeCode } from '@embroidery/server/contract';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { Text } from '@/components/ui/text';
import { useAction } from '@/hooks/use-action';
import { copyText } from '@/services/clipboard';
import { errorMessage } from '@/utils/error-message';
import { confirmSignInCode } from '../account-actions';
import { useCodeToSave } from '../stores/code-to-save';
import { CodeForm } from './code-form';

const CHECKED_CHARACTERS = 4;

const FIRST = {
  title: 'Save your sign-in code',
  message: 'It signs you in next time, on any phone. Keep it somewhere safe.',
  closeLabel: 'Later',
};

const REPLACEMENT = {
  title: 'Save your new sign-in code',
  message: 'This code is new, and replaces any that you saved before. The old one works until you confirm this one.',
  closeLabel: 'Not now',
};

function ShownCode({ code, onSaved }: { code: string; onSaved: () => Promise<void> }): ReactElement {
  const [problem, setProblem] = useState<string>();
  const [isCopied, setIsCopied] = useState(false);
  const showProblem = (error: unknown) => setProblem(errorMessage(error));
  const copy = useAction(() => copyText(code).then(() => setIsCopied(true)), showProblem);
  const saved = useAction(onSaved, showProblem);
  return (
    <>
      <Text selectable variant="strong" className="py-2 text-center">
        {code}
      </Text>
      {problem ? <Banner tone="danger" message={problem} /> : null}
      <Button variant="soft" icon={isCopied ? Check : Copy} label={isCopied ? 'Copied' : 'Copy'} onPress={copy.run} />
      <Button label="I have saved it" isBusy={saved.isBusy} onPress={saved.run} />
    </>
  );
}

async function replaceOldCode(code: string, typed: string): Promise<void> {
  if (normalizeCode(typed).slice(-CHECKED_CHARACTERS) !== code.slice(-CHECKED_CHARACTERS)) {
    throw new Error('That is not how the new code ends. Look at it again');
  }
  await confirmSignInCode(code).catch((cause: unknown) => {
    // With the reply lost, the old code may have ended all the same.
    throw new Error(`${errorMessage(cause)}. Keep the new code: it works already`, { cause });
  });
}

/** The code is hidden while its ending is typed, so that it comes from what the user saved. */
function ReplacementSteps({ code }: { code: string }): ReactElement {
  const [isChecking, setIsChecking] = useState(false);
  if (!isChecking) return <ShownCode code={code} onSaved={async () => setIsChecking(true)} />;
  return (
    <>
      <CodeForm
        label={`Last ${CHECKED_CHARACTERS} characters of the new code`}
        action="Replace the old code"
        onSubmit={(typed) => replaceOldCode(code, typed)}
      />
      <Button variant="soft" label="Show the code again" onPress={() => setIsChecking(false)} />
    </>
  );
}

export function SignInCodeDialog(): ReactElement | null {
  const { code, isReplacement } = useCodeToSave();
  if (!code) return null;
  return (
    <Dialog {...(isReplacement ? REPLACEMENT : FIRST)} onClose={() => useCodeToSave.setState({ code: null })}>
      {isReplacement ? (
        <ReplacementSteps code={code} />
      ) : (
        <ShownCode code={code} onSaved={() => confirmSignInCode(code)} />
      )}
    </Dialog>
  );
}
