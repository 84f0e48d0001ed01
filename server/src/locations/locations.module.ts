import { Module } from '@nestjs/common';
import { AttachmentsModule } from '../attachments/attachments.module';
import { GenerationModule } from '../generation/generation.module';
import { LocationDeletionService } from './location-deletion.service';
import { LocationsController } from './locations.controller';
import { LocationsService } from './locations.service';

@Module({
  imports: [AttachmentsModule, GenerationModule],
  controllers: [LocationsController],
  providers: [LocationsService, LocationDeletionService],
  exports: [LocationDeletionService],
})
export class LocationsModule {}
