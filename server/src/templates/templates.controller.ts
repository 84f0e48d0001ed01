import { Body, Controller, Get, Patch, Post, Query } from '@nestjs/common';
import {
  createTemplateRequestSchema,
  locationPageQuerySchema,
  updateTemplateSchema,
  type CreateTemplateRequest,
  type LocationPageQuery,
  type Page,
  type Template,
  type UpdateTemplateInput,
} from '@sidetowel/shared';
import { AllowRoles, CurrentActor } from '../auth/decorators';
import { IdParam } from '../common/id-param.decorator';
import type { Actor } from '../scope/actor';
import { TemplatesService } from './templates.service';

@Controller('templates')
export class TemplatesController {
  constructor(private readonly templates: TemplatesService) {}

  @Get()
  listTemplates(
    @CurrentActor() actor: Actor,
    @Query({ schema: locationPageQuerySchema }) query: LocationPageQuery,
  ): Promise<Page<Template>> {
    return this.templates.listTemplates(actor, query);
  }

  @Get(':id')
  getTemplate(@CurrentActor() actor: Actor, @IdParam() id: string): Promise<Template> {
    return this.templates.getTemplate(actor, id);
  }

  @Post()
  @AllowRoles('owner', 'manager')
  createTemplate(
    @CurrentActor() actor: Actor,
    @Body({ schema: createTemplateRequestSchema }) input: CreateTemplateRequest,
  ): Promise<Template> {
    return this.templates.createTemplate(actor, input);
  }

  @Patch(':id')
  @AllowRoles('owner', 'manager')
  updateTemplate(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({ schema: updateTemplateSchema }) input: UpdateTemplateInput,
  ): Promise<Template> {
    return this.templates.updateTemplate(actor, id, input);
  }
}
