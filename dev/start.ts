import { parseArgs } from 'node:util';
import { runStack } from './runStack';
import { ensureWebBuilds } from './webBuilds';

const { values } = parseArgs({ options: { 'api-only': { type: 'boolean' } } });

if (!values['api-only']) ensureWebBuilds();
await runStack();
