import type { LucideIcon } from 'lucide-react-native';
import FileUp from 'lucide-react-native/icons/file-up';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Type from 'lucide-react-native/icons/type';
import type { SourceType } from '@/constants/routes';

export interface StartChoice {
  sourceType: SourceType;
  icon: LucideIcon;
  label: string;
  detail: string;
}

export const START_CHOICES: StartChoice[] = [
  { sourceType: 'image', icon: ImagePlus, label: 'Image from gallery', detail: 'A photo, a drawing or a logo' },
  { sourceType: 'text', icon: Type, label: 'Text', detail: 'A name or monogram, in any font' },
  {
    sourceType: 'file',
    icon: FileUp,
    label: 'Embroidery file',
    detail: 'Resize or convert for free: PES, JEF, EXP, VP3, XXX, ZHS, DST or a ZIP. SVG logos open here too',
  },
];
