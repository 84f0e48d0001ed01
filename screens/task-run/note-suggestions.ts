import type { LimitViolation } from '@sidetowel/shared';

/** Limits above this, in °F, are for hot food or hot water; the others are for cold storage. */
const HOT_LIMIT_THRESHOLD_F = 70;

const COLD_STORAGE_ACTIONS = {
  too_warm: [
    'Moved food to another unit',
    'Discarded food',
    'Adjusted thermostat',
    'Called for service',
  ],
  too_cold: ['Adjusted thermostat', 'Checked for freezing', 'Called for service'],
};

const HOT_ACTIONS = {
  too_warm: ['Turned the heat down', 'Cooled and rechecked', 'Called for service'],
  too_cold: [
    'Reheated and rechecked',
    'Turned the heat up',
    'Discarded food',
    'Called for service',
  ],
};

export const SKIP_REASONS = ['Equipment is broken', 'Not in use today', 'Out of supplies'];

export function listCorrectiveActions({ direction, limit }: LimitViolation): string[] {
  return (limit > HOT_LIMIT_THRESHOLD_F ? HOT_ACTIONS : COLD_STORAGE_ACTIONS)[direction];
}
