import { defineEndpoint } from '@arengo/contract/core';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Feature } from './feature';
import { removeLooseFiles } from './files/storage';
import { route } from './http/route';
import { VERSION } from './paths';
import { pruneRateLimits } from './rateLimit';

const getHealth = defineEndpoint({
  method: 'GET',
  path: '/health',
  summary: 'Whether the server and its database answer',
  access: 'open',
  reply: z.object({ status: z.literal('ok'), version: z.string() }),
});

export const platformFeature: Feature = {
  routes: [
    route(getHealth, async ({ db }) => {
      await db.execute(sql`select 1`);
      return { status: 'ok' as const, version: VERSION };
    }),
  ],
  sweeps: [pruneRateLimits, removeLooseFiles],
};
