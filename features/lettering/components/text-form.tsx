import { FABRIC_TRAITS, leastCapHeightMm, LETTER_RGB, smallLetterWarning } from '@embroidery/engine/design';
import { threadFor } from '@embroidery/engine/spools';
import { countCharacters, MAX_CHARACTERS } from '@embroidery/engine/text';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { Keyboard, ScrollView, useWindowDimensions, View } from 'react-native';
import { Screen } from '@/components/layout/screen';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { LeaveGuard } from '@/components/ui/leave-guard';
import { TextField } from '@/components/ui/text-field';
import { FabricPicker } from '@/features/machines/components/fabric-picker';
import { errorMessage } from '@/utils/error-message';
import { useTextEntry } from '../hooks/use-text-entry';
import type { TextEntry, TextFields } from '../text-project';
import { FontField } from './font-field';
import { LetterSizeField } from './letter-size-field';
import { TextLayoutFields } from './text-layout-fields';
import { TextSample } from './text-sample';
import { ThreadField } from './thread-field';
import { WeightField } from './weight-field';

/** In a lower window, the sample and the keyboard together would leave no room for the field. */
const ROOMY_WINDOW_PX = 760;

function useHasRoomForSample(): boolean {
  const [isTyping, setIsTyping] = useState(false);
  useEffect(() => {
    const showing = Keyboard.addListener('keyboardDidShow', () => setIsTyping(true));
    const hiding = Keyboard.addListener('keyboardDidHide', () => setIsTyping(false));
    return () => [showing, hiding].forEach((listener) => listener.remove());
  }, []);
  return useWindowDimensions().height >= ROOMY_WINDOW_PX || !isTyping;
}

export function TextForm({ opened }: { opened: TextEntry }): ReactElement {
  const { entry, fields, change, previewing, toPrepare, isBusy, hasUnsaved, cleanUp } = useTextEntry(opened);
  const showsSample = useHasRoomForSample();
  const { recipe, font, fabric } = fields;
  const { threadSet, saved } = entry;
  const changeRecipe = (part: Partial<TextFields['recipe']>): void => change({ recipe: { ...recipe, ...part } });

  const black = useMemo(() => threadFor(LETTER_RGB, threadSet), [threadSet]);
  const thread = fields.thread ?? black;
  const problem = previewing.status === 'failed' ? errorMessage(previewing.error) : undefined;
  const preview = problem ? undefined : previewing.result;
  const tooSmall = smallLetterWarning(recipe.capHeightMm, fabric, preview?.letterWidths);
  const leastMm = leastCapHeightMm(fabric, preview?.letterWidths);
  const marginMm = FABRIC_TRAITS[fabric].pullMm + entry.edgeReachMm;

  return (
    <Screen
      title="Text"
      hasOwnScrolling
      footer={
        <Button label="Preview stitches" onPress={toPrepare} isBusy={isBusy} isDisabled={!recipe.text || !!problem} />
      }
    >
      {showsSample && <TextSample preview={preview} threadRgb={thread.rgb} marginMm={marginMm} hoop={entry.hoop} />}
      <ScrollView className="flex-1" keyboardShouldPersistTaps="handled">
        <View className="gap-6 px-5 pb-6 pt-2">
          <TextField
            label="Your text"
            multiline
            autoCorrect={false}
            value={recipe.text}
            onChangeText={(text) => changeRecipe({ text })}
            hint={`${countCharacters(recipe.text)} of ${MAX_CHARACTERS} characters`}
            error={problem}
          />
          <FontField
            font={font}
            kept={'bytes' in saved.font ? saved.font : undefined}
            onChange={(chosen) => change({ font: chosen, recipe: { ...recipe, fontWeight: chosen.bestWeight } })}
          />
          <WeightField font={font} weight={recipe.fontWeight} onChange={(fontWeight) => changeRecipe({ fontWeight })} />
          <LetterSizeField capHeightMm={recipe.capHeightMm} onChange={(capHeightMm) => changeRecipe({ capHeightMm })} />
          {tooSmall && (
            <Banner tone="notice" message={tooSmall}>
              <Button
                variant="soft"
                label={`Use ${leastMm} mm`}
                onPress={() => changeRecipe({ capHeightMm: leastMm })}
              />
            </Banner>
          )}
          <TextLayoutFields recipe={recipe} onChange={changeRecipe} />
          <FabricPicker fabric={fabric} onChange={(chosen) => change({ fabric: chosen })} />
          <ThreadField thread={thread} threadSet={threadSet} onChange={(chosen) => change({ thread: chosen })} />
        </View>
      </ScrollView>
      <LeaveGuard
        onLeave={cleanUp}
        hasUnsaved={hasUnsaved}
        title={saved.recipe.text ? 'Discard these changes?' : 'Discard this text?'}
      />
    </Screen>
  );
}
