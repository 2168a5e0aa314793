import type { ThreadSet } from '@embroidery/engine/design';
import { useIsFocused } from '@react-navigation/native';
import SwatchBook from 'lucide-react-native/icons/swatch-book';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { ChoiceRow, Row } from '@/components/ui/row';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { choiceOf, SET_CHOICES, setDetail, setName, threadSetOf, type SetChoice } from '../set-choices';
import { useMySpools } from '../stores/my-spools';

interface Props {
  threadSet: ThreadSet;
  onChange: (threadSet: ThreadSet, choice: SetChoice) => void;
}

function SetDialog({ threadSet, onChange, onClose }: Props & { onClose: () => void }): ReactElement | null {
  const navigation = useAppNavigation();
  const mySpools = useMySpools((store) => store.spools);
  const chosen = choiceOf(threadSet, mySpools);
  // It steps aside while My spools is edited, and is there again on the way back.
  if (!useIsFocused()) return null;
  return (
    <Dialog title="Which threads will you sew with?" onClose={onClose}>
      <View role="radiogroup">
        {!chosen && (
          <ChoiceRow label={setName(threadSet, mySpools)} detail={setDetail(threadSet)} isChosen onPress={onClose} />
        )}
        {SET_CHOICES.filter((choice) => choice !== 'own' || mySpools.length > 0).map((choice) => {
          const set = threadSetOf(choice, mySpools);
          function choose(): void {
            onClose();
            onChange(set, choice);
          }
          return (
            <ChoiceRow
              key={choice}
              label={setName(set, mySpools)}
              detail={setDetail(set)}
              isChosen={choice === chosen}
              onPress={choose}
            />
          );
        })}
      </View>
      <Button
        variant="soft"
        label={mySpools.length > 0 ? 'Edit my spools' : 'List my own spools'}
        onPress={() => navigation.navigate('MySpools')}
      />
    </Dialog>
  );
}

/** The choice among a whole chart, My spools and true colours. */
export function ThreadSetRow(props: Props): ReactElement {
  const mySpools = useMySpools((store) => store.spools);
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <Row
        icon={SwatchBook}
        label="Thread set"
        detail={setName(props.threadSet, mySpools)}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && <SetDialog {...props} onClose={() => setIsChoosing(false)} />}
    </>
  );
}
