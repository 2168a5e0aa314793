import type { TextRecipe } from '@embroidery/engine/design';
import Type from 'lucide-react-native/icons/type';
import type { ReactElement } from 'react';
import { Row } from '@/components/ui/row';
import { LetterSizeField } from '@/features/lettering/components/letter-size-field';
import { TextLayoutFields } from '@/features/lettering/components/text-layout-fields';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { RecipeChange } from '../hooks/use-choices';

interface Props {
  projectId: string;
  recipe: TextRecipe;
  /** The editor's scale, which a new height replaces. */
  scalePct: number;
  onChange: (part: RecipeChange) => void;
}

export function TextControls({ projectId, recipe, scalePct, onChange }: Props): ReactElement {
  const navigation = useAppNavigation();
  return (
    <>
      <Row icon={Type} label="Edit text and font" onPress={() => navigation.popTo('TextEntry', { projectId })} />
      <LetterSizeField
        capHeightMm={(recipe.capHeightMm * scalePct) / 100}
        onChange={(capHeightMm) => onChange({ capHeightMm })}
      />
      <TextLayoutFields recipe={recipe} onChange={onChange} />
    </>
  );
}
