import fc from 'fast-check';
import { TASK_COUNT } from './backends';

const taskIndex = fc.nat(TASK_COUNT - 1);
const requestIndex = fc.nat(3);
const reading = fc.integer({ min: 30, max: 50 });
const transientFaultName = fc.constantFrom(
  'lostReply',
  'networkError',
  'serverError',
  'throttled',
  'loginPage',
);

/** A step is a method name of `Simulation` followed by its arguments. */
function defineStep(weight, methodName, ...args) {
  return { weight, arbitrary: fc.tuple(fc.constant(methodName), ...args) };
}

const step = fc.oneof(
  defineStep(2, 'enterReading', taskIndex, reading),
  defineStep(5, 'takePhoto', taskIndex),
  defineStep(2, 'attachFile', taskIndex),
  defineStep(8, 'submitRun', taskIndex, reading),
  defineStep(8, 'deliverRequest', requestIndex),
  defineStep(8, 'deliverRequest', requestIndex, transientFaultName),
  defineStep(1, 'deliverRequest', requestIndex, fc.constant('unauthorized')),
  defineStep(2, 'timeOutRequest', requestIndex),
  defineStep(1, 'failAllRetries', transientFaultName),
  defineStep(4, 'advanceClock', fc.constantFrom(1000, 16_000)),
  defineStep(4, 'killAfterWrites', fc.nat(4)),
  defineStep(1, 'restartProcess'),
  defineStep(1, 'switchUser'),
  defineStep(3, 'setOnline', fc.constantFrom(true, true, false)),
  defineStep(3, 'setStorageFull', fc.constantFrom(false, false, true)),
  defineStep(2, 'changeTemplate', taskIndex, fc.constantFrom('edit', 'archive')),
);

export const schedules = fc.array(step, { maxLength: 100, size: 'max' });
