import { Module } from '@nestjs/common';
import { GenerationModule } from '../generation/generation.module';
import { TasksModule } from '../tasks/tasks.module';
import { OneOffTasksController } from './one-off-tasks.controller';
import { OneOffTasksService } from './one-off-tasks.service';
import { TemplatesController } from './templates.controller';
import { TemplatesService } from './templates.service';

@Module({
  imports: [GenerationModule, TasksModule],
  controllers: [TemplatesController, OneOffTasksController],
  providers: [TemplatesService, OneOffTasksService],
})
export class TemplatesModule {}
