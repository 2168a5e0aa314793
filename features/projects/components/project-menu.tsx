import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { TextField } from '@/components/ui/text-field';
import { useAction } from '@/hooks/use-action';
import { MAX_NAME_CHARACTERS, nameCharacters, tidyProjectName } from '../project-name';
import { deleteProject, updateProject } from '../repository';
import type { ProjectSummary } from '../types';

interface Props {
  summary: ProjectSummary;
  onClose: () => void;
}

function RenameForm({ summary, onClose }: Props): ReactElement {
  const [name, setName] = useState(summary.name);
  const { length } = nameCharacters(name);
  const excess = length - MAX_NAME_CHARACTERS;
  const isValid = length > 0 && excess <= 0;
  const rename = useAction(() => updateProject(summary.id, () => ({ name: tidyProjectName(name) })).then(onClose));
  return (
    <>
      <TextField
        label="Name"
        value={name}
        onChangeText={setName}
        onSubmitEditing={() => isValid && rename.run()}
        hint={`${length} of ${MAX_NAME_CHARACTERS} characters`}
        error={excess > 0 ? `A name has at most ${MAX_NAME_CHARACTERS} characters. Remove ${excess}.` : undefined}
        autoFocus
        selectTextOnFocus
      />
      <Button label="Save" onPress={rename.run} isBusy={rename.isBusy} isDisabled={!isValid} />
    </>
  );
}

export function ProjectMenu({ summary, onClose }: Props): ReactElement {
  const [step, setStep] = useState<'menu' | 'rename' | 'delete'>('menu');
  const remove = useAction(() => deleteProject(summary.id).then(onClose));
  if (step === 'rename') {
    return (
      <Dialog title="Rename project" onClose={onClose}>
        <RenameForm summary={summary} onClose={onClose} />
      </Dialog>
    );
  }
  if (step === 'delete') {
    return (
      <Dialog
        title={`Delete “${summary.name}”?`}
        message="Its design and its copy of the source are removed for good. Files that you exported stay where they are."
        onClose={onClose}
      >
        <Button variant="danger" label="Delete project" onPress={remove.run} isBusy={remove.isBusy} />
      </Dialog>
    );
  }
  return (
    <Dialog title={summary.name} onClose={onClose}>
      {summary.status !== 'damaged' && (
        <Button variant="soft" icon={Pencil} label="Rename" onPress={() => setStep('rename')} />
      )}
      <Button variant="soft" icon={Trash} label="Delete" onPress={() => setStep('delete')} />
    </Dialog>
  );
}
