import { smallLetterWarning } from '@embroidery/engine/design';
import {
  countCharacters,
  MAX_CHARACTERS,
  openFont,
  previewText,
  type Font,
  type TextPreview,
} from '@embroidery/engine/text';
import { useCallback, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/layout/screen';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { LeaveGuard } from '@/components/ui/leave-guard';
import { Row } from '@/components/ui/row';
import { Swatch } from '@/components/ui/swatch';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { FabricPicker } from '@/features/machines/components/fabric-picker';
import { describeFit } from '@/features/machines/fit-words';
import { SpoolPicker } from '@/features/threads/components/spool-picker';
import { spoolNumber } from '@/features/threads/spool-words';
import { useAction } from '@/hooks/use-action';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useJob } from '@/hooks/use-job';
import { errorMessage } from '@/utils/error-message';
import { readFontBytes } from '../font-library';
import { saveTextDraft, type TextEntry, type TextFields } from '../text-project';
import { FontField } from './font-field';
import { LetterSizeField } from './letter-size-field';
import { TextSample } from './text-sample';

function tryPreview(fields: TextFields, font?: Font): { preview?: TextPreview; problem?: string } {
  if (!font || fields.text === '') return {};
  try {
    return { preview: previewText(fields.text, font, fields) };
  } catch (error) {
    return { problem: errorMessage(error) };
  }
}

export function TextForm({ initial, place, hoop, threadSet }: TextEntry): ReactElement {
  const navigation = useAppNavigation();
  const [fields, setFields] = useState(initial);
  const [draft, setDraft] = useState({ ...place, text: initial.text });
  const [isChoosingThread, setIsChoosingThread] = useState(false);
  const change = (part: Partial<TextFields>): void => setFields((before) => ({ ...before, ...part }));

  const opening = useJob(useCallback(async () => openFont(await readFontBytes(fields.font)), [fields.font]));
  const font = opening.status === 'done' ? opening.result : undefined;
  const shownFields = useDeferredValue(fields);
  const { preview, problem } = useMemo(() => tryPreview(shownFields, font), [shownFields, font]);
  const fit = preview && describeFit(preview, hoop);
  const tooSmall = smallLetterWarning(fields.capHeightMm, fields.fabric);

  const prepare = useAction(async () => {
    const { id: projectId } = await saveTextDraft(fields, draft);
    setDraft({ projectId, text: fields.text });
    navigation.navigate('Prepare', { projectId });
  });

  return (
    <Screen
      title="Text"
      footer={<Button label="Preview stitches" onPress={prepare.run} isBusy={prepare.isBusy} isDisabled={!preview} />}
    >
      <View className="gap-2">
        <TextSample preview={preview} threadRgb={fields.thread.rgb} />
        {/* It keeps its line while a font loads, so the controls below do not jump from under a finger. */}
        <Text variant="hint" className={`min-h-5 ${fit?.isInside ? 'text-muted' : 'text-danger'}`}>
          {fit?.words}
        </Text>
      </View>
      <TextField
        label="Your text"
        multiline
        autoCorrect={false}
        value={fields.text}
        onChangeText={(text) => change({ text })}
        hint={`${countCharacters(fields.text)} of ${MAX_CHARACTERS} characters`}
        error={opening.status === 'failed' ? `This font could not be opened. ${errorMessage(opening.error)}` : problem}
      />
      <FontField font={fields.font} onChange={(chosen) => change({ font: chosen })} />
      <LetterSizeField capHeightMm={fields.capHeightMm} onChange={(capHeightMm) => change({ capHeightMm })} />
      {tooSmall && <Banner tone="notice" message={tooSmall} />}
      <FabricPicker fabric={fields.fabric} onChange={(fabric) => change({ fabric })} />
      <Row
        leading={<Swatch rgb={fields.thread.rgb} />}
        label="Thread colour"
        detail={`${fields.thread.name} · ${spoolNumber(fields.thread)}`}
        onPress={() => setIsChoosingThread(true)}
      />
      {isChoosingThread && (
        <SpoolPicker
          threadSet={threadSet}
          current={fields.thread}
          onPick={(thread) => change({ thread })}
          onClose={() => setIsChoosingThread(false)}
        />
      )}
      <LeaveGuard hasUnsaved={fields.text.trim() !== '' && fields.text !== draft.text} title="Discard this text?" />
    </Screen>
  );
}
