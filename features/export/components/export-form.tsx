import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/layout/screen';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { describeChoice, formatFor, machineById } from '@/features/machines/catalogue';
import { ProjectThumbnail } from '@/features/projects/components/project-thumbnail';
import { machineOf, type StitchedProject } from '@/features/projects/design';
import { describeStitchCounts, describeStitchedSize } from '@/features/projects/pattern-words';
import { limitsPassed, offsetAdvice } from '../warnings';
import { ExportButtons } from './export-buttons';
import { FormatList } from './format-list';
import { SewingOrder } from './sewing-order';

export function ExportForm(stitched: StitchedProject): ReactElement {
  const { project, placed } = stitched;
  const placement = useMemo(() => machineOf(project), [project]);
  const machine = machineById(placement.machineId);
  const [format, setFormat] = useState(formatFor(placement));
  const facts = useMemo(() => [describeStitchCounts(placed), describeStitchedSize(placed)], [placed]);
  const limits = useMemo(() => limitsPassed(stitched, format), [stitched, format]);
  const offset = useMemo(() => offsetAdvice(placed, format, placement.hoop), [placed, format, placement.hoop]);
  const isRefused = limits.some(({ preventsExport }) => preventsExport);

  return (
    <Screen
      title="Export"
      subtitle={describeChoice(placement)}
      footer={<ExportButtons request={{ ...stitched, format }} isDisabled={isRefused} />}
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
      <View className="gap-2">
        {limits.map(({ message, preventsExport }) => (
          <Banner key={message} tone={preventsExport ? 'danger' : 'notice'} message={message} />
        ))}
        {format === 'ZHS' && (
          <Banner
            tone="notice"
            message="Our ZHS files are unproven on a machine. If yours does not list the design, use DST."
          >
            <Button label="Use DST" onPress={() => setFormat('DST')} />
          </Banner>
        )}
        {offset && <Banner message={offset} />}
        <Banner message={machine.usbAdvice} />
      </View>
      <SewingOrder projectName={project.name} pattern={placed} />
    </Screen>
  );
}
