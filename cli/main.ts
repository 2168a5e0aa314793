import { Command } from 'commander';

const program = new Command('stitch')
  .description('Turns pictures and text into embroidery files, and converts existing ones.')
  .showSuggestionAfterError(false);

program.parseAsync().catch((error: Error) => {
  console.error(`error: ${error.message.split('\n')[0]}`);
  process.exitCode = 1;
});
