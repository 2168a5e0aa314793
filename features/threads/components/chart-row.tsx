import { CHART_IDS, type ChartId } from '@embroidery/engine/design';
import { THREAD_CHARTS } from '@embroidery/engine/spools';
import SwatchBook from 'lucide-react-native/icons/swatch-book';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Dialog } from '@/components/ui/dialog';
import { ChoiceRow, Row } from '@/components/ui/row';
import { formatCount } from '@/utils/format';

interface Props {
  chartId: ChartId;
  onChange: (chartId: ChartId) => void;
}

export function ChartRow({ chartId, onChange }: Props): ReactElement {
  const [isChoosing, setIsChoosing] = useState(false);
  function choose(id: ChartId): void {
    setIsChoosing(false);
    onChange(id);
  }
  return (
    <>
      <Row
        icon={SwatchBook}
        label="Thread chart"
        detail={THREAD_CHARTS[chartId].name}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <Dialog title="Which threads do you own?" onClose={() => setIsChoosing(false)}>
          <View role="radiogroup">
            {CHART_IDS.map((id) => (
              <ChoiceRow
                key={id}
                label={THREAD_CHARTS[id].name}
                detail={formatCount(THREAD_CHARTS[id].threads.length, 'colour')}
                isChosen={id === chartId}
                onPress={() => choose(id)}
              />
            ))}
          </View>
        </Dialog>
      )}
    </>
  );
}
