import { Body, Controller, Post } from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { createTaskSchema, type CreateTaskInput, type TaskDetail } from '@sidetowel/shared';
import { AllowRoles, CurrentActor } from '../auth/decorators';
import type { Actor } from '../scope/actor';
import { OneOffTasksService } from './one-off-tasks.service';

@Controller('tasks')
@ApiTags('Tasks')
export class OneOffTasksController {
  constructor(private readonly oneOffTasks: OneOffTasksService) {}

  @Post()
  @AllowRoles('owner', 'manager')
  createTask(
    @CurrentActor() actor: Actor,
    @Body({ schema: createTaskSchema }) input: CreateTaskInput,
  ): Promise<TaskDetail> {
    return this.oneOffTasks.createTask(actor, input);
  }
}
