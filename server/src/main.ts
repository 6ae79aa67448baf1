#!/usr/bin/env node
import { program } from 'commander';
import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { check } from './commands/check';
import { makeAdmin } from './commands/makeAdmin';
import { reasonOf } from './commands/reasonOf';
import { serve } from './commands/serve';
import { VERSION } from './platform/paths';
import { readSettings, type Settings } from './platform/settings';

/** Windows editors begin a file with a byte order mark, and PowerShell writes UTF-16. */
function readSettingsFile(file: string): object {
  const bytes = readFileSync(file);
  const encoding = bytes[0] === 0xff ? 'utf-16le' : 'utf-8';
  return parseEnv(new TextDecoder(encoding).decode(bytes));
}

function settings(): Settings {
  const file = program.opts<{ settings?: string }>().settings;
  if (file)
    Object.assign(process.env, { ...readSettingsFile(file), ...process.env });
  return readSettings(process.env);
}

program
  .name('arengo')
  .description('The server of Arengo: its API, back office and web app.')
  .version(VERSION)
  .option(
    '--settings <file>',
    'read settings from this file, where the environment has none',
  )
  .addHelpText(
    'after',
    '\nRequired settings: DATABASE_URL, SMTP_URL, MAIL_FROM and PUBLIC_URL.\nThe package’s .env.example lists the others.',
  );

program
  .command('serve')
  .description('migrate the database, take requests and work the queue')
  .action(() => serve(settings()));
program
  .command('admin')
  .argument('<email>')
  .description('make an admin, with a new account if the address has none')
  .action((email: string) => makeAdmin(settings(), email));
program
  .command('check')
  .description('try the database, SMTP and gateways, and say what to mend')
  .action(() => check(settings()));

await program
  .parseAsync()
  .catch((error: unknown) => program.error(reasonOf(error)));
