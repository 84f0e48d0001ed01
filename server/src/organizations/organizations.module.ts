import { Module } from '@nestjs/common';
import { AttachmentsModule } from '../attachments/attachments.module';
import { LocationsModule } from '../locations/locations.module';
import { OrganizationDeletionService } from './organization-deletion.service';
import { OrganizationsController } from './organizations.controller';
import { OrganizationsService } from './organizations.service';

@Module({
  imports: [AttachmentsModule, LocationsModule],
  controllers: [OrganizationsController],
  providers: [OrganizationsService, OrganizationDeletionService],
})
export class OrganizationsModule {}
