import { emailSchema } from '@luumo/contract/auth';
import { idSchema } from '@luumo/contract/common';
import { Argument, Command, InvalidArgumentError } from 'commander';
import { z } from 'zod';

import { systemClock } from '../adapters/clock';
import { createDatabase, createPool } from '../database/connection';
import { createLogger } from '../logger';
import type { StaffContext } from '../modules/moderation/staffActions';
import { readDatabaseUrl, readSecretKey } from '../settings';
import { setUserRole } from './moderators';
import { exportOrders, type OrderExportOptions } from './orderExport';
import { setPartnerFlag } from './partners';
import { liftAddressSuspension } from './suspensions';

function createParser(schema: z.ZodType<string>, expected: string): (text: string) => string {
  return (text) => {
    const result = schema.safeParse(text.trim());
    if (!result.success) throw new InvalidArgumentError(`Expected ${expected}.`);
    return result.data;
  };
}

const parseEmail = createParser(emailSchema, 'an email address');
const parseId = createParser(idSchema, 'a UUID');
const parseDate = createParser(z.iso.date(), 'a date as YYYY-MM-DD');

/** Connects to the database, runs `command` and prints the message that it returns. */
async function runCommand(command: (context: StaffContext) => Promise<string>): Promise<void> {
  const pool = createPool(readDatabaseUrl(), 1, createLogger('warn', process.stderr));
  try {
    console.log(await command({ database: createDatabase(pool), clock: systemClock }));
  } finally {
    await pool.end();
  }
}

export function createProgram(): Command {
  const program = new Command('npm run admin --').showHelpAfterError();
  const changeArgument = new Argument('<change>', 'what to do').choices(['grant', 'revoke']);

  program
    .command('moderator')
    .description('grant or revoke the moderator role')
    .addArgument(changeArgument)
    .argument('<email>', 'the address of an existing account', parseEmail)
    .action((change: string, email: string) =>
      runCommand((context) =>
        setUserRole(context, email, change === 'grant' ? 'moderator' : 'user'),
      ),
    );

  program
    .command('partner')
    .description('grant or revoke the partner flag')
    .addArgument(changeArgument)
    .argument('<profile_id>', 'the id of a business profile', parseId)
    .action((change: string, profileId: string) =>
      runCommand((context) => setPartnerFlag(context, profileId, change === 'grant')),
    );

  program
    .command('suspension')
    .description('lift a suspension')
    .command('lift')
    .description('lift a suspension, also one that outlasted its account; needs SECRET_KEY')
    .argument('<email>', 'the suspended address', parseEmail)
    .action((email: string) =>
      runCommand((context) => liftAddressSuspension(context, readSecretKey(), email)),
    );

  program
    .command('orders')
    .description('export orders')
    .command('export')
    .description("write orders to a CSV file, with times in Cameroon's time zone")
    .requiredOption('--output <file>', 'the file to create')
    .option('--from <date>', 'the first day to include, as YYYY-MM-DD', parseDate)
    .option('--to <date>', 'the last day to include, as YYYY-MM-DD', parseDate)
    .action((options: OrderExportOptions) =>
      runCommand(({ database }) => exportOrders(database, options)),
    );

  return program;
}
