import { faceMarks, headCrop, type CutOut } from '@embroidery/engine/design';
import type { Bounds, Picture } from '@embroidery/engine/lib';
import ScanFace from 'lucide-react-native/icons/scan-face';
import type { ReactElement } from 'react';
import { Row, SwitchRow } from '@/components/ui/row';
import type { Framing } from '../types';

/** A face is found anew within its crop, and then lies a little differently. */
const SAME_HEAD_SHARE = 0.15;

interface Props {
  source: Picture;
  cutOut?: CutOut;
  framing: Framing;
  onFrame: (framing: Framing) => void;
  onMarkEyes: () => void;
}

function isSameHead(head: Bounds, crop: Bounds): boolean {
  const slack = SAME_HEAD_SHARE * Math.max(head.maxX - head.minX, head.maxY - head.minY);
  return (['minX', 'minY', 'maxX', 'maxY'] as const).every((side) => Math.abs(head[side] - crop[side]) <= slack);
}

/** A switch where the head is known. A pet's is not, until its eyes are marked. */
export function HeadOnlyRow({
  source,
  cutOut,
  framing: { crop, eyes },
  onFrame,
  onMarkEyes,
}: Props): ReactElement | null {
  const head = headCrop(faceMarks(cutOut?.faces, eyes), source);
  if (!head) {
    if (cutOut?.style !== 'photo') return null;
    return (
      <Row icon={ScanFace} label="Mark the eyes" detail="For living eyes, and the head only" onPress={onMarkEyes} />
    );
  }
  return (
    <SwitchRow
      icon={ScanFace}
      label="Head only"
      detail="A larger face holds a better likeness"
      isOn={!!crop && isSameHead(head, crop)}
      onChange={(isOn) => onFrame({ crop: isOn ? head : undefined })}
    />
  );
}
