#!/usr/bin/env node
import { readFileSync } from 'node:fs';
import { InvalidArgumentError, program } from 'commander';
import { addCompany } from './commands/addCompany.js';
import { backUpTo, restoreFrom } from './commands/backups.js';
import { explain } from './commands/failures.js';
import { resetPassword } from './commands/resetPassword.js';
import { DEFAULT_ADDRESS, serve } from './commands/serve.js';
import { readSettings } from './settings.js';

function portNumber(text) {
  if (!/^\d+$/.test(text) || Number(text) > 65535)
    throw new InvalidArgumentError('Use a number up to 65535.');
  return Number(text);
}

function serialNumber(text) {
  if (!/^[1-9]\d{0,8}$/.test(text)) throw new InvalidArgumentError('Use a number like 1042.');
  return Number(text);
}

function webAddress(text) {
  if (!/^https?:/i.test(text) || !URL.canParse(text))
    throw new InvalidArgumentError('Use an address like https://dispatch.example.com.');
  return text;
}

/** Each command is called with its options, the settings, and its arguments. */
const command = (usage, description, run) =>
  program
    .command(usage)
    .description(description)
    .option('--data <folder>', 'where the SQLite database is kept', './data')
    .action(function () {
      return run(this.opts(), readSettings(), ...this.args);
    });

const { version } = JSON.parse(readFileSync(new URL('../package.json', import.meta.url)));
program.name('limo-dispatch').description('The Limo Dispatch server').version(version);

command('serve', 'run the API, live updates and the web app', serve)
  .option('--port <number>', 'the port to listen on', portNumber, DEFAULT_ADDRESS.port)
  .option('--host <address>', 'the address to listen on', DEFAULT_ADDRESS.host);

command('add-company', 'create a company and its operator; asks for the password', addCompany)
  .requiredOption('--name <name>', 'the company’s name')
  .requiredOption('--timezone <zone>', 'such as America/New_York')
  .requiredOption('--operator <name>', 'the operator’s name')
  .requiredOption('--email <email>', 'the operator’s login')
  .option(
    '--country <code>',
    'the country of phone numbers typed without a code (default: the timezone’s)',
  );

command('reset-password', 'print a link where a member chooses a new password', resetPassword)
  .requiredOption('--email <email>', 'the member’s login')
  .option('--url <address>', 'the address that people open (default: PUBLIC_URL)', webAddress);

command(
  'backup',
  'copy the whole database to a file, also while the server runs',
  backUpTo,
).argument('<file>');

command('restore', 'replace the database with a backup, while the server is stopped', restoreFrom)
  .argument('<file>')
  .option('--next-ride <number>', 'the lowest ride number that is still unused', serialNumber)
  .option('--next-invoice <number>', 'the lowest invoice number that is still unused', serialNumber)
  .option('--company <name>', 'whose numbers those are, if the backup holds several companies');

try {
  await program.parseAsync();
} catch (error) {
  program.error(explain(error));
}
