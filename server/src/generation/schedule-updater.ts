import type { EntityManager } from 'typeorm';
import type { TemplateEntity } from '../templates/entities/template.entity';
import {
  groupByLocationId,
  loadGenerationInputs,
  type GenerationInput,
  type LocationFilter,
} from './generation-input';
import { planExtensions, planReschedule } from './plan-tasks';
import { loadStoredTasks } from './schedule-change';
import { writePlans } from './write-plans.sql';

/** Loads, plans and writes tasks within `transaction`, which must hold each template's row lock. */
export class ScheduleUpdater {
  constructor(
    private readonly transaction: EntityManager,
    private readonly now: Date,
    private readonly filter: LocationFilter = {},
  ) {}

  /** Generates the days that have entered the window, and returns the inputs that it used. */
  async extendTemplate(template: TemplateEntity): Promise<GenerationInput[]> {
    const { transaction, now, filter } = this;
    const inputs = await loadGenerationInputs(transaction, template, filter);
    await writePlans(transaction, template, planExtensions(inputs, now));
    return inputs;
  }

  /** Applies an edit to the window. `inputsBefore` is empty for a new template. */
  async rescheduleTemplate(
    template: TemplateEntity,
    inputsBefore: GenerationInput[],
  ): Promise<void> {
    const { transaction, now, filter } = this;
    const inputsBeforeByLocationId = new Map(inputsBefore.map(input => [input.location.id, input]));
    const inputsAfter = await loadGenerationInputs(transaction, template, filter);
    const tasksByLocationId = groupByLocationId(
      await loadStoredTasks(transaction, template, filter, now),
    );
    const plans = inputsAfter.map(after =>
      planReschedule({
        before: inputsBeforeByLocationId.get(after.location.id),
        after,
        storedTasks: tasksByLocationId.get(after.location.id) ?? [],
        now,
      }),
    );
    await writePlans(transaction, template, plans);
  }
}
