import type { Element } from '@embroidery/engine/design';
import Frame from 'lucide-react-native/icons/frame';
import Pointer from 'lucide-react-native/icons/pointer';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Row } from '@/components/ui/row';
import { describeChoice } from '@/features/machines/catalogue';
import { machineOf } from '@/features/projects/design';
import { reopenElement } from '@/features/projects/drafts';
import { useAction } from '@/hooks/use-action';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useDraftGuard } from '../hooks/use-draft-guard';
import { useEditor } from '../stores/session-context';

const PREPARE_DETAILS = { picture: 'Size, background and style', text: 'Wording, font, bend and spacing' };

interface Props {
  /** The one that is selected, if any. */
  element?: Element;
  onCorrect: () => void;
}

export function ProjectLinks({ element, onCorrect }: Props): ReactElement {
  const navigation = useAppNavigation();
  const project = useEditor((state) => state.project);
  const projectId = project.id;
  const prepare = useAction(() =>
    reopenElement(projectId, element!.id).then(() => navigation.navigate('Prepare', { projectId })),
  );
  const reopening = useDraftGuard(prepare.run);
  return (
    <View>
      <Row
        icon={Pointer}
        label="Correct a part"
        detail="Its thread, stitch and direction, or draw with a pen"
        onPress={onCorrect}
      />
      {element && element.recipe.kind !== 'file' && (
        <Row
          icon={WandSparkles}
          label="Back to Prepare"
          detail={PREPARE_DETAILS[element.recipe.kind]}
          onPress={reopening.start}
        />
      )}
      <Row
        icon={Frame}
        label="Machine and hoop"
        detail={describeChoice(machineOf(project))}
        onPress={() => navigation.navigate('Machine', { projectId })}
      />
      {reopening.question}
    </View>
  );
}
