import { createHash } from 'node:crypto';
import {
  HOUR_MS,
  MINUTE_MS,
  type AnswerInput,
  type Task,
  type TemplateItem,
} from '@sidetowel/shared';
import type { DemoLocation, DemoMember } from './organization';

export interface PlannedRun {
  task: Task;
  author: DemoMember;
  answers: AnswerInput[];
  submittedAtMs: number;
  receivedAtMs: number;
}

/** A repeatable sequence of numbers from 0 to 1. */
function createRandom(seed: string): () => number {
  let callCount = 0;
  return () =>
    createHash('sha256').update(`${seed} ${callCount++}`).digest().readUInt32BE() / 2 ** 32;
}

function planReading(
  { minTemp, maxTemp }: TemplateItem,
  isOutOfRange: boolean,
  random: () => number,
) {
  const offsetDegrees = 1 + Math.floor(random() * 3);
  if (maxTemp !== null) {
    return isOutOfRange
      ? {
          value: maxTemp + offsetDegrees + 1,
          correctiveNote: 'Adjusted the setting and checked again after 30 minutes',
        }
      : { value: maxTemp - offsetDegrees };
  }
  const limit = minTemp ?? 70;
  return isOutOfRange
    ? { value: limit - 3 * offsetDegrees, correctiveNote: 'Turned the heat up and checked again' }
    : { value: limit + 3 * offsetDegrees };
}

function planAnswer(item: TemplateItem, failureRate: number, random: () => number): AnswerInput {
  const itemId = item.id;
  if (item.type === 'text') return { itemId, value: 'Hudson Produce' };
  if (item.type === 'temp') return { itemId, ...planReading(item, random() < failureRate, random) };
  return random() < failureRate / 6
    ? { itemId, skipReason: 'Out of supplies' }
    : { itemId, value: true };
}

/** Null for a task that is left undone. `seed` makes the outcome the same on every machine. */
export function planRun(
  task: Task,
  items: TemplateItem[],
  location: DemoLocation,
  seed: string,
): PlannedRun | null {
  const random = createRandom(seed);
  // The closing checklist is missed most often, so that the report has a clear worst task.
  const missRate = location.missRate * (task.title.startsWith('Closing') ? 3 : 0.7);
  if (random() < missRate) return null;

  const isLate = random() < location.missRate;
  const offsetMs = isLate ? (2.2 + random()) * HOUR_MS : -random() * 40 * MINUTE_MS;
  const submittedAtMs = Date.parse(task.dueAt) + Math.round(offsetMs);
  return {
    task,
    author: location.staff[Math.floor(random() * location.staff.length)] ?? location.manager,
    answers: items
      .filter(item => item.required)
      .map(item => planAnswer(item, 0.006 + location.missRate / 8, random)),
    submittedAtMs,
    receivedAtMs: submittedAtMs + (random() < 0.02 ? 90 * MINUTE_MS : 0),
  };
}
