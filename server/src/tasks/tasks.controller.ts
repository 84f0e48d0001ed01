import { Body, Controller, Get, Patch, Query } from '@nestjs/common';
import {
  assignTaskSchema,
  taskFiltersSchema,
  taskListQuerySchema,
  type AssignTaskInput,
  type Page,
  type Task,
  type TaskDetail,
  type TaskFilters,
  type TaskGroupCounts,
  type TaskListQuery,
} from '@sidetowel/shared';
import { AllowRoles, CurrentActor } from '../auth/decorators';
import { IdParam } from '../common/id-param.decorator';
import type { Actor } from '../scope/actor';
import { TasksService } from './tasks.service';

@Controller('tasks')
export class TasksController {
  constructor(private readonly tasks: TasksService) {}

  @Get()
  listTasks(
    @CurrentActor() actor: Actor,
    @Query({ schema: taskListQuerySchema }) query: TaskListQuery,
  ): Promise<Page<Task>> {
    return this.tasks.listTasks(actor, query);
  }

  @Get('counts')
  countTasks(
    @CurrentActor() actor: Actor,
    @Query({ schema: taskFiltersSchema }) filters: TaskFilters,
  ): Promise<TaskGroupCounts> {
    return this.tasks.countTasks(actor, filters);
  }

  @Get(':id')
  getTask(@CurrentActor() actor: Actor, @IdParam() id: string): Promise<TaskDetail> {
    return this.tasks.getTask(actor, id);
  }

  @Patch(':id')
  @AllowRoles('owner', 'manager')
  assignTask(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({ schema: assignTaskSchema }) input: AssignTaskInput,
  ): Promise<TaskDetail> {
    return this.tasks.assignTask(actor, id, input);
  }
}
