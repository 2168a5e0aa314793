import { Command } from 'commander';
import { convertCommand } from './convert-command';
import { dumpCommand } from './dump-command';
import { imageCommand } from './image-command';
import { textCommand } from './text-command';

const program = new Command('stitch')
  .description('Turns pictures and text into embroidery files, and converts existing ones.')
  .showSuggestionAfterError(false)
  .addCommand(imageCommand)
  .addCommand(textCommand)
  .addCommand(convertCommand)
  .addCommand(dumpCommand);

program.parseAsync().catch((error: Error) => {
  console.error(`error: ${error.message.split('\n')[0]}`);
  process.exitCode = 1;
});
