import { patternFacts } from '@embroidery/engine/design';
import sheetFont from '@expo-google-fonts/montserrat/500Medium/Montserrat_500Medium.ttf';
import { strToU8 } from 'fflate';
import { describeChoice } from '@/features/machines/catalogue';
import { FABRIC_WORDS } from '@/features/machines/fabric-words';
import { machineOf } from '@/features/projects/design';
import { readAsset } from '@/services/assets';
import { runJob } from '@/services/engine';
import type { Delivery } from '@/services/outgoing-file';
import { shareFile } from '@/services/sharing';
import { formatMinutes } from '@/utils/format';
import { describeSewing, spoolLines } from './design-words';
import { writeDesign, type ExportRequest } from './export-design';
import { offsetAdvice } from './warnings';

/** One page for the machine's side, or for a customer's approval. */
export async function shareSheet(request: ExportRequest): Promise<Delivery> {
  const { project, placed, format, baseName } = request;
  const { name: fabricName, advice } = FABRIC_WORDS[project.design.fabric];
  const written = await writeDesign(request, format);
  const offset = offsetAdvice(written);
  const facts = [
    { label: 'File', value: `${baseName}.${written.files[0].extension}` },
    { label: 'Size', value: describeSewing(placed, written.stitchCount).join(' · ') },
    { label: 'Time', value: `About ${formatMinutes(patternFacts(placed).sewingMinutes)}` },
    { label: 'Hoop', value: describeChoice(machineOf(project)) },
    ...(offset ? [{ label: 'Position', value: offset }] : []),
    { label: 'Fabric', value: `${fabricName}. ${advice}` },
  ];
  const font = await readAsset(sheetFont);
  const spools = spoolLines(placed, format);
  const { bytes } = await runJob('sheet', { pattern: placed, title: project.name, facts, spools, font });
  return shareFile({ name: `${baseName}.pdf`, bytes }, 'application/pdf');
}

export function shareSpoolList({ project, placed, format, baseName }: ExportRequest): Promise<Delivery> {
  const lines = spoolLines(placed, format).map(({ name, detail }, index) => `${index + 1}. ${name} (${detail})`);
  const text = [project.name, '', ...lines, ''].join('\n');
  return shareFile({ name: `${baseName}-threads.txt`, bytes: strToU8(text) }, 'text/plain');
}
