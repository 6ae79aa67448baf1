import { QR_PREFIXES, type QrKind } from '@arengo/contract/core';
import { hash, randomBytes } from 'node:crypto';

export function newSecret(): string {
  return randomBytes(32).toString('base64url');
}

export function newQrToken(kind: QrKind): string {
  return QR_PREFIXES[kind] + randomBytes(16).toString('hex').toUpperCase();
}

export function sha256(text: string): string {
  return hash('sha256', text);
}
