import { DEFAULT_FABRIC, EDGE_KINDS, FABRICS } from '@embroidery/engine/design';
import { parseHex, parseTypedNumber } from '@embroidery/engine/lib';
import { InvalidArgumentError, Option } from 'commander';
import { outputFormat } from './write-design';

export function numberBetween(least: number, most: number): (text: string) => number {
  return (text) => {
    const value = parseTypedNumber(text);
    if (value === undefined || value < least || value > most) {
      throw new InvalidArgumentError(`Give a number from ${least} to ${most}.`);
    }
    return value;
  };
}

export function fabricOption(): Option {
  return new Option('--fabric <fabric>', 'the cloth it will be sewn on').choices(FABRICS).default(DEFAULT_FABRIC);
}

export function edgeOption(): Option {
  return new Option('--edge <edge>', 'a satin border, a patch, or a knockdown fill for towels').choices(EDGE_KINDS);
}

export function outputOption(): Option {
  return new Option('-o, --output <file>', 'the file to write; its extension picks the format')
    .makeOptionMandatory()
    .argParser((path) => {
      outputFormat(path);
      return path;
    });
}

export function clothOption(): Option {
  return new Option('--cloth <hex>', "the cloth's colour; warns of a thread that will not show").argParser((text) => {
    const rgb = parseHex(text);
    if (!rgb) throw new InvalidArgumentError('Give six hexadecimal digits, such as 1a2b3c.');
    return rgb;
  });
}
