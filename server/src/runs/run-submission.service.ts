import { ConflictException, HttpException, Injectable } from '@nestjs/common';
import {
  canManage,
  evaluateRunTiming,
  findCorrectionReasonError,
  listRunAttachmentIds,
  type Run,
  type SubmitRunInput,
} from '@sidetowel/shared';
import { EntityManager, In } from 'typeorm';
import { AttachmentsService } from '../attachments/attachments.service';
import { Clock } from '../common/clock';
import { InvalidFieldsException, NotAllowedException } from '../common/exceptions';
import type { Actor } from '../scope/actor';
import { ScopeService } from '../scope/scope.service';
import { TaskRunEntity } from './entities/task-run.entity';
import { loadRunSummaries } from './load-run-summaries.sql';
import { findSubmissionTask, insertRun, type SubmissionTask } from './submit-run.sql';
import { validateAnswers } from './validate-answers';

@Injectable()
export class RunSubmissionService {
  constructor(
    private readonly database: EntityManager,
    private readonly clock: Clock,
    private readonly scope: ScopeService,
    private readonly attachments: AttachmentsService,
  ) {}

  /** Idempotent: a run that its author has already stored is acknowledged again. */
  async submitRun(actor: Actor, input: SubmitRunInput): Promise<Run> {
    try {
      return await this.storeNewRun(actor, input);
    } catch (error) {
      // Looked up only after a refusal, which keeps the query off the path of a first submit.
      const storedRun = error instanceof HttpException && (await this.findStoredRun(actor, input));
      if (storedRun) return storedRun;
      throw error;
    }
  }

  private async findStoredRun(
    actor: Actor,
    { id, taskId }: SubmitRunInput,
  ): Promise<Run | undefined> {
    const [run] = await loadRunSummaries(this.database, [id]);
    return run?.authorId === actor.id && run.taskId === taskId ? run : undefined;
  }

  private async storeNewRun(actor: Actor, input: SubmitRunInput): Promise<Run> {
    const task = this.scope.requireAccess(
      actor,
      await findSubmissionTask(this.database, input.taskId, input.templateVersion),
    );
    if (input.correctsRunId) await this.assertCorrection(actor, input, input.correctsRunId);
    const run = this.buildRun(actor, input, task);
    const attachmentIds = listRunAttachmentIds(input);

    const writeRun = async (database: EntityManager): Promise<Run> => {
      const outcome = await insertRun(database, run, task.timeZone);
      if (!outcome) throw new ConflictException('Another run already has this id');
      if (run.correctsRunId)
        await database.update(TaskRunEntity, run.correctsRunId, { corrected: true });
      const owner = { ownerType: 'task_run', ownerId: run.id, locationId: run.locationId } as const;
      await this.attachments.reserveAttachments(database, actor, owner, attachmentIds);
      return { ...run, outcome };
    };
    // Most runs are a single statement, which needs no transaction around it.
    const needsTransaction = run.correctsRunId !== null || attachmentIds.length > 0;
    return needsTransaction ? this.database.transaction(writeRun) : writeRun(this.database);
  }

  private buildRun(actor: Actor, input: SubmitRunInput, task: SubmissionTask): Run {
    if (!task.items) {
      throw new InvalidFieldsException({
        templateVersion: 'This task never had that version of its template',
      });
    }
    const answers = validateAnswers(task.items, input.answers);
    const receivedAt = this.clock.now();
    const timing = evaluateRunTiming({ ...input, receivedAt }, task);
    const isCorrection = input.correctsRunId != null;
    return {
      id: input.id,
      taskId: input.taskId,
      templateId: task.templateId,
      templateVersion: input.templateVersion,
      locationId: task.locationId,
      authorId: actor.id,
      submittedAt: timing.submittedAt.toISOString(),
      receivedAt: receivedAt.toISOString(),
      outcome: isCorrection ? 'correction' : timing.outcome,
      answers,
      correctsRunId: input.correctsRunId ?? null,
      reason: isCorrection ? (input.reason ?? null) : null,
      outOfRange: answers.some(answer => answer.outOfRange),
      skipped: answers.some(answer => answer.skipReason != null),
      late: timing.late && !isCorrection,
      syncedLate: timing.syncedLate,
      clockAdjusted: timing.clockAdjusted,
      corrected: false,
    };
  }

  private async assertCorrection(
    actor: Actor,
    input: SubmitRunInput,
    correctsRunId: string,
  ): Promise<void> {
    if (!canManage(actor)) throw new NotAllowedException();
    const reasonError = findCorrectionReasonError(input.reason);
    if (reasonError) throw new InvalidFieldsException({ reason: reasonError });
    const isCorrectable = await this.database.existsBy(TaskRunEntity, {
      id: correctsRunId,
      taskId: input.taskId,
      outcome: In(['counted', 'correction']),
    });
    if (!isCorrectable) {
      throw new InvalidFieldsException({
        correctsRunId: 'Only the run that completed this task can be corrected',
      });
    }
  }
}
