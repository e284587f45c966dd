import type { Source } from '../schema';

export function isWaitingForUser({ status }: Source): boolean {
  return status === 'needs_review' || status === 'needs_correction';
}

export function isInProgress({ status }: Source): boolean {
  return status === 'queued' || status === 'processing';
}

export function isBlockedByQuota({ status, errorCode }: Source): boolean {
  return status === 'queued' && errorCode === 'quota_exceeded';
}
