#!/usr/bin/env node
import { Command } from 'commander';

/** Loading the font reader alone takes longer than converting a file, so only the command that is named is loaded. */
const COMMANDS = {
  image: async () => (await import('./image-command')).imageCommand,
  text: async () => (await import('./text-command')).textCommand,
  convert: async () => (await import('./convert-command')).convertCommand,
  dump: async () => (await import('./dump-command')).dumpCommand,
};

const program = new Command('stitch')
  .description('Turns pictures and text into embroidery files, and converts existing ones.')
  .showSuggestionAfterError(false);

const all = Object.entries(COMMANDS);
const named = all.filter(([name]) => name === process.argv[2]);
for (const [, load] of named.length > 0 ? named : all) program.addCommand(await load());

program.parseAsync().catch((error: Error) => {
  console.error(`error: ${error.message.split('\n')[0]}`);
  process.exitCode = 1;
});
