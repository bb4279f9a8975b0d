import { day } from '@installbay/domain/fields';
import type { QuoteRequest } from '@installbay/domain/quotes/schemas';
import { Command } from 'commander';
import * as v from 'valibot';
import { startOfDay } from '../database/dayBounds';
import { openRegistryDatabase } from '../database/open';
import { listQuoteRequests } from '../registry/quoteRequests';
import { parseOptions } from './parseOptions';
import { printable } from './printable';
import { requiredSetting, runCommand } from './runCommand';

const optionsSchema = v.object({ since: v.optional(day) });

async function printQuoteRequests(options: object): Promise<void> {
  const { since } = parseOptions(optionsSchema, options);
  const db = await openRegistryDatabase(
    requiredSetting('REGISTRY_DATABASE_URL'),
  );
  const requests = await listQuoteRequests(
    db,
    since && startOfDay(since, 'UTC'),
  );
  await db.destroy();
  console.log(
    requests.map(describeRequest).join('\n\n') || 'No quote requests.',
  );
}

function describeRequest(request: QuoteRequest): string {
  const lines = [
    `Received:   ${request.createdAt}`,
    `Company:    ${request.company}`,
    `Contact:    ${request.contact}`,
    `Fleet size: ${request.fleetSize}`,
    `Country:    ${request.country}`,
  ];
  return lines.map(printable).join('\n');
}

runCommand(
  new Command('quotes:list')
    .description(
      'Prints the quote requests in REGISTRY_DATABASE_URL, oldest first.',
    )
    .option(
      '--since <day>',
      'only from this day on, in UTC, such as 2027-01-31',
    )
    .action(printQuoteRequests),
);
