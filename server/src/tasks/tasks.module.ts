import { Module } from '@nestjs/common';
import { ScheduleController } from './schedule.controller';
import { ScheduleService } from './schedule.service';
import { TasksController } from './tasks.controller';
import { TasksService } from './tasks.service';

@Module({
  controllers: [TasksController, ScheduleController],
  providers: [TasksService, ScheduleService],
  exports: [TasksService],
})
export class TasksModule {}
