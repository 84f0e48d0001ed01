import { Module } from '@nestjs/common';
import { AttachmentsModule } from '../attachments/attachments.module';
import { VendorsModule } from '../vendors/vendors.module';
import { ServiceVisitsController } from './service-visits.controller';
import { ServiceVisitsService } from './service-visits.service';
import { ServicesController } from './services.controller';
import { ServicesService } from './services.service';

@Module({
  imports: [AttachmentsModule, VendorsModule],
  controllers: [ServicesController, ServiceVisitsController],
  providers: [ServicesService, ServiceVisitsService],
})
export class ServicesModule {}
