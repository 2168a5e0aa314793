import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Banner } from '@/components/ui/banner';
import { Button, IconButton } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { Icon } from '@/components/ui/icon';
import { PickerSheet } from '@/components/ui/picker-sheet';
import { Section } from '@/components/ui/section';
import { useAction } from '@/hooks/use-action';
import { pickDocuments } from '@/services/documents';
import { errorMessage } from '@/utils/error-message';
import { BUILT_IN_FONTS } from '../built-in-fonts';
import { addFont, deleteFont, fontLabel } from '../font-library';
import { useUserFonts } from '../stores/user-fonts';
import type { FontChoice, KeptFont, UserFont } from '../types';
import { FontName } from './font-name';

interface Props {
  font: FontChoice;
  /** The font that the text was saved in, if it was. */
  kept?: KeptFont;
  onChange: (font: FontChoice) => void;
}

function byName(one: FontChoice, other: FontChoice): number {
  return one.family.localeCompare(other.family) || (one.style ?? '').localeCompare(other.style ?? '');
}

function FontSheet({ font: chosen, kept, onChange, onClose }: Props & { onClose: () => void }): ReactElement {
  const userFonts = useUserFonts((store) => store.fonts);
  const [refusal, setRefusal] = useState<string>();
  const [toDelete, setToDelete] = useState<UserFont>();

  const listed = [...[...userFonts].sort(byName), ...BUILT_IN_FONTS];
  const isKeptOnly = kept && !listed.some(({ id }) => id === kept.id);

  function choose(font: FontChoice): void {
    if (font.id !== chosen.id) onChange(font.id === kept?.id ? kept : font);
    onClose();
  }

  const add = useAction(
    async () => {
      const [document] = await pickDocuments({ multiple: false });
      if (document) choose(await addFont(document));
    },
    (error) => setRefusal(errorMessage(error)),
  );
  const remove = useAction(async (font: UserFont) => {
    setToDelete(undefined);
    if (font.id === chosen.id && chosen !== kept) onChange(BUILT_IN_FONTS[0]);
    await deleteFont(font);
  });

  const renderFont = (font: FontChoice): ReactElement => (
    <View className="flex-row items-center">
      <Pressable
        role="radio"
        aria-checked={font.id === chosen.id}
        onPress={() => choose(font)}
        className="min-h-14 flex-1 flex-row items-center gap-3 active:opacity-60"
      >
        <FontName font={font} />
        {font.id === chosen.id && <Icon glyph={Check} />}
      </Pressable>
      {'filePath' in font && (
        <IconButton
          label={`Delete ${fontLabel(font)}`}
          icon={Trash}
          onPress={() => setToDelete(font)}
          className="-mr-3"
        />
      )}
    </View>
  );

  return (
    <>
      <PickerSheet
        title="Fonts"
        items={isKeptOnly ? [kept, ...listed] : listed}
        searchText={fontLabel}
        renderItem={renderFont}
        onClose={onClose}
      >
        <Button variant="soft" icon={Plus} label="Add font" onPress={add.run} isBusy={add.isBusy} />
        {refusal && <Banner tone="danger" message={refusal} />}
      </PickerSheet>
      {toDelete && (
        <Dialog
          title={`Delete ${fontLabel(toDelete)}?`}
          message="Projects that use it stay as they are."
          onClose={() => setToDelete(undefined)}
        >
          <Button variant="danger" label="Delete font" onPress={() => remove.run(toDelete)} />
        </Dialog>
      )}
    </>
  );
}

export function FontField({ font, kept, onChange }: Props): ReactElement {
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <Section title="Font">
      <Pressable
        role="button"
        aria-label={`Font: ${fontLabel(font)}`}
        onPress={() => setIsChoosing(true)}
        className="min-h-12 flex-row items-center gap-2 rounded-xl bg-card px-3 active:opacity-60"
      >
        <FontName font={font} />
        <Icon glyph={ChevronDown} size={18} colour="muted" />
      </Pressable>
      {isChoosing && <FontSheet font={font} kept={kept} onChange={onChange} onClose={() => setIsChoosing(false)} />}
    </Section>
  );
}
