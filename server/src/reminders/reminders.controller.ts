import {
  Body,
  Controller,
  Get,
  HttpCode,
  HttpStatus,
  Inject,
  Post,
  Query,
  Redirect,
} from '@nestjs/common';
import {
  INBOX_LINK_PATH,
  markRemindersReadSchema,
  reminderListQuerySchema,
  type MarkRemindersReadInput,
  type Page,
  type Reminder,
  type ReminderListQuery,
  type ReminderSummary,
} from '@sidetowel/shared';
import { CurrentActor, Public } from '../auth/decorators';
import type { Actor } from '../scope/actor';
import { APP_LINK_PREFIX } from '../server-options';
import { InboxService } from './inbox.service';

@Controller('reminders')
export class RemindersController {
  constructor(
    private readonly inbox: InboxService,
    @Inject(APP_LINK_PREFIX) private readonly appLinkPrefix: string,
  ) {}

  @Get()
  listReminders(
    @CurrentActor() actor: Actor,
    @Query({ schema: reminderListQuerySchema }) query: ReminderListQuery,
  ): Promise<Page<Reminder>> {
    return this.inbox.listReminders(actor, query);
  }

  @Get('summary')
  getSummary(@CurrentActor() actor: Actor): Promise<ReminderSummary> {
    return this.inbox.getSummary(actor);
  }

  @Post('read')
  @HttpCode(HttpStatus.NO_CONTENT)
  markRead(
    @CurrentActor() actor: Actor,
    @Body({ schema: markRemindersReadSchema }) input: MarkRemindersReadInput,
  ): Promise<void> {
    return this.inbox.markRead(actor, input);
  }

  /** The target of a reminder mail's button, since mail clients remove links with an app's scheme. */
  @Get('open')
  @Public()
  @Redirect()
  redirectToInbox(): { url: string } {
    return { url: this.appLinkPrefix + INBOX_LINK_PATH };
  }
}
