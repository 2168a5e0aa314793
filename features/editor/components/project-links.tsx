import Frame from 'lucide-react-native/icons/frame';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Row } from '@/components/ui/row';
import { describeChoice } from '@/features/machines/catalogue';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useEditor } from '../stores/session-context';

const PREPARE_DETAILS = { image: 'Size, background and style', text: 'Letter height and thread' };

export function ProjectLinks(): ReactElement {
  const navigation = useAppNavigation();
  const { id: projectId, placement, sourceType } = useEditor((state) => state.project);
  return (
    <View>
      <Row
        icon={Frame}
        label="Machine and hoop"
        detail={describeChoice(placement)}
        onPress={() => navigation.navigate('Machine', { projectId })}
      />
      {sourceType !== 'file' && (
        <Row
          icon={WandSparkles}
          label="Back to Prepare"
          detail={PREPARE_DETAILS[sourceType]}
          onPress={() => navigation.navigate('Prepare', { projectId })}
        />
      )}
    </View>
  );
}
