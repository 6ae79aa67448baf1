import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { openLedger } from '../standIns/payments/ledger';

test('the stand-in bank still knows a payment after a restart', () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'arengo-ledger-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const open = () =>
    openLedger(path.join(folder, 'books'), { now: () => new Date() });

  const before = open();
  before.save({ id: 'one', status: 'processing' });
  before.save({ id: 'one', status: 'paid' });
  expect(open().all()).toEqual([{ id: 'one', status: 'paid' }]);
});
