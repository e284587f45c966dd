import { InvalidArgumentError, type Command } from 'commander';
import { z } from 'zod';
import { grantGuide, grantPlan } from '../billing/grants.js';
import { planIdSchema, type PlanId } from '../billing/schemas.js';
import { readGuideFile } from '../guides/guideFile.js';
import { publishGuide } from '../guides/publishGuide.js';
import { runWithDatabase } from './cliContext.js';

const PLAN_CHOICES = planIdSchema.options.join(', ');

function parsePlanId(text: string): PlanId {
  const planId = planIdSchema.safeParse(text.trim().toLowerCase()).data;
  if (!planId) throw new InvalidArgumentError(`Expected one of ${PLAN_CHOICES}.`);
  return planId;
}

function parseEndOfDay(text: string): Date {
  const date = z.iso.date().safeParse(text.trim()).data;
  if (!date) throw new InvalidArgumentError('Expected a date as YYYY-MM-DD.');
  return new Date(`${date}T23:59:59Z`);
}

export function addOperatorCommands(program: Command): void {
  program
    .command('grant-plan')
    .description('give an account a plan, or extend its plan by one period')
    .argument('<email>')
    .argument('<plan>', PLAN_CHOICES, parsePlanId)
    .option(
      '--until <date>',
      'the last day in UTC, as YYYY-MM-DD; a past day ends the plan',
      parseEndOfDay,
    )
    .action((email: string, planId: PlanId, options: { until?: Date }) =>
      runWithDatabase(async db => {
        const expiresAt = await grantPlan(db, email, planId, options.until);
        console.log(`${email} has the ${planId} plan until ${expiresAt.toISOString()}`);
      }),
    );

  program
    .command('grant-guide')
    .description('unlock a guide for an account')
    .argument('<email>')
    .argument('<priceId>', 'the priceId in the guide file')
    .action((email: string, priceId: string) =>
      runWithDatabase(async db => {
        await grantGuide(db, email, priceId.trim());
        console.log(`${email} has unlocked ${priceId}`);
      }),
    );

  program
    .command('publish-guide')
    .description('publish a guide, or replace the guide with the same priceId')
    .argument('<file>', 'a JSON file, described in docs/plans-and-guides.md')
    .action((path: string) =>
      runWithDatabase(async db => {
        const file = await readGuideFile(path);
        await publishGuide(db, file);
        console.log(
          `Published "${file.title}": priceId=${file.priceId}, placeCount=${file.places.length}`,
        );
      }),
    );
}
