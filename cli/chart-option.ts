import { readFileSync, statSync } from 'node:fs';
import { parse } from 'node:path';
import { CHART_IDS, type ThreadSet } from '@embroidery/engine/design';
import { checkPaletteSize, readPalette } from '@embroidery/engine/spools';
import { InvalidArgumentError, Option } from 'commander';
import { fileError } from './file-error';

const CHOICES = `${CHART_IDS.join(', ')}, true or a .gpl file`;

function readPaletteFile(path: string): string {
  const orRefuse = <Result>(read: () => Result): Result => {
    try {
      return read();
    } catch (error) {
      throw fileError('read', path, error);
    }
  };
  checkPaletteSize(orRefuse(() => statSync(path).size));
  return orRefuse(() => readFileSync(path, 'utf8'));
}

function threadSetOf(text: string): ThreadSet {
  const chartId = CHART_IDS.find((id) => id === text);
  if (chartId) return { kind: 'chart', chartId };
  if (text === 'true') return { kind: 'true' };
  const { name, ext } = parse(text);
  if (ext.toLowerCase() !== '.gpl') throw new InvalidArgumentError(`Give ${CHOICES}.`);
  return { kind: 'own', spools: readPalette(readPaletteFile(text), name) };
}

export function chartOption(description: string): Option {
  return new Option('--chart <chart>', `${description}: ${CHOICES}`).argParser(threadSetOf);
}
