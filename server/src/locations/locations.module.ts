import { Module } from '@nestjs/common';
import { GenerationModule } from '../generation/generation.module';
import { LocationsController } from './locations.controller';
import { LocationsService } from './locations.service';

@Module({
  imports: [GenerationModule],
  controllers: [LocationsController],
  providers: [LocationsService],
})
export class LocationsModule {}
