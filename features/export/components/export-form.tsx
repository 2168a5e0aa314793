import { fileNameFault } from '@embroidery/engine/formats';
import type { RunOptions } from '@embroidery/engine/lib';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/layout/screen';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { describeChoice, machineById } from '@/features/machines/catalogue';
import { ProjectThumbnail } from '@/features/projects/components/project-thumbnail';
import { machineOf, type StitchedProject } from '@/features/projects/design';
import { useJob } from '@/hooks/use-job';
import { errorMessage } from '@/utils/error-message';
import { describeSewing } from '../design-words';
import { startingChoice } from '../export-choice';
import { writeDesign } from '../export-design';
import { machineWarnings, offsetAdvice } from '../warnings';
import { ExportButtons } from './export-buttons';
import { FileNameField } from './file-name-field';
import { FormatList } from './format-list';
import { PaperButtons } from './paper-buttons';
import { SewingOrder } from './sewing-order';

export function ExportForm(stitched: StitchedProject): ReactElement {
  const { project, elements, placed, fileNotes } = stitched;
  const machine = machineById(project.machineId);
  const [starting] = useState(() => startingChoice(project));
  const [format, setFormat] = useState(starting.format);
  const [baseName, setBaseName] = useState(starting.baseName);
  // Written once ahead, so that what is said here is true of the file.
  const trial = useJob(
    useCallback((options: RunOptions) => writeDesign({ project, placed }, format, options), [project, placed, format]),
  );
  const written = trial.status === 'done' ? trial.result : undefined;
  const stitchCount = written?.stitchCount;
  const facts = useMemo(() => describeSewing(placed, stitchCount), [placed, stitchCount]);
  const ownWarnings = useMemo(() => machineWarnings({ project, elements, placed }), [project, elements, placed]);
  const warnings = [...fileNotes, ...ownWarnings, ...(written?.warnings ?? [])];
  const advice = [...(written ? [offsetAdvice(written), ...written.notes] : []), machine.usbAdvice];
  const request = { ...stitched, format, baseName };
  const isDisabled = trial.status === 'failed' || !!fileNameFault(baseName);

  return (
    <Screen
      title="Export"
      subtitle={describeChoice(machineOf(project))}
      footer={<ExportButtons request={request} isDisabled={isDisabled} />}
    >
      <View className="flex-row items-center gap-3 rounded-xl bg-card p-3">
        <ProjectThumbnail projectId={project.id} />
        <View className="flex-1">
          <Text variant="strong" numberOfLines={1}>
            {project.name}
          </Text>
          {facts.map((fact) => (
            <Text key={fact} variant="hint">
              {fact}
            </Text>
          ))}
        </View>
      </View>
      <FormatList format={format} onChange={setFormat} />
      <FileNameField baseName={baseName} format={format} onChange={setBaseName} />
      <View className="gap-2">
        {trial.status === 'failed' && <Banner tone="danger" message={errorMessage(trial.error)} />}
        {warnings.map((message) => (
          <Banner key={message} tone="notice" message={message}>
            {format !== 'DST' && message.includes('DST') && <Button label="Use DST" onPress={() => setFormat('DST')} />}
          </Banner>
        ))}
        {advice.map((message) => message && <Banner key={message} message={message} />)}
      </View>
      <PaperButtons request={request} isDisabled={isDisabled} />
      <SewingOrder pattern={placed} format={format} />
    </Screen>
  );
}
