import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  HttpStatus,
  Patch,
  Post,
  Query,
} from '@nestjs/common';
import {
  createDocumentSchema,
  documentListQuerySchema,
  renewDocumentSchema,
  updateDocumentSchema,
  type CreateDocumentInput,
  type RenewableDocument,
  type DocumentDetail,
  type DocumentListQuery,
  type RenewDocumentInput,
  type Page,
  type UpdateDocumentInput,
} from '@sidetowel/shared';
import { AllowRoles, CurrentActor } from '../auth/decorators';
import { IdParam } from '../common/id-param.decorator';
import type { Actor } from '../scope/actor';
import { DocumentsService } from './documents.service';

@Controller('documents')
export class DocumentsController {
  constructor(private readonly documents: DocumentsService) {}

  @Get()
  listDocuments(
    @CurrentActor() actor: Actor,
    @Query({ schema: documentListQuerySchema }) query: DocumentListQuery,
  ): Promise<Page<RenewableDocument>> {
    return this.documents.listDocuments(actor, query);
  }

  @Get(':id')
  getDocument(@CurrentActor() actor: Actor, @IdParam() id: string): Promise<DocumentDetail> {
    return this.documents.getDocument(actor, id);
  }

  @Post()
  @AllowRoles('owner', 'manager')
  createDocument(
    @CurrentActor() actor: Actor,
    @Body({ schema: createDocumentSchema }) input: CreateDocumentInput,
  ): Promise<DocumentDetail> {
    return this.documents.createDocument(actor, input);
  }

  @Patch(':id')
  @AllowRoles('owner', 'manager')
  updateDocument(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({ schema: updateDocumentSchema }) input: UpdateDocumentInput,
  ): Promise<DocumentDetail> {
    return this.documents.updateDocument(actor, id, input);
  }

  @Post(':id/renew')
  @AllowRoles('owner', 'manager')
  @HttpCode(HttpStatus.OK)
  renewDocument(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({ schema: renewDocumentSchema }) input: RenewDocumentInput,
  ): Promise<DocumentDetail> {
    return this.documents.renewDocument(actor, id, input);
  }

  @Delete(':id')
  @AllowRoles('owner', 'manager')
  @HttpCode(HttpStatus.NO_CONTENT)
  deleteDocument(@CurrentActor() actor: Actor, @IdParam() id: string): Promise<void> {
    return this.documents.deleteDocument(actor, id);
  }
}
