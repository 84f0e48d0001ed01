import { readFileSync } from 'node:fs';
import path from 'node:path';
import { Controller, Get, HttpStatus, Inject, Param, Res } from '@nestjs/common';
import {
  formatInviteCode,
  getInvitePath,
  INVITE_PROBLEM_TEXTS,
  inviteCodeSchema,
} from '@sidetowel/shared';
import type { Response } from 'express';
import Handlebars from 'handlebars';
import { Public } from '../auth/decorators';
import { APP_LINK_PREFIX } from '../server-options';
import { ThrottleAddress } from '../throttling/throttle.decorators';
import { InviteAcceptanceService } from './invite-acceptance.service';
import { describeInvite } from './invite-messages';

interface InvitePage {
  title: string;
  message: string;
  openInvite?: { appLink: string; code: string };
}

const renderPage = Handlebars.compile<InvitePage>(
  readFileSync(path.join(__dirname, '../../page-templates/invite.html.hbs'), 'utf8'),
);

/** The target of an invite's link, because mail and SMS clients do not link a custom URL scheme. */
@Controller('invite')
export class InvitePageController {
  constructor(
    private readonly acceptance: InviteAcceptanceService,
    @Inject(APP_LINK_PREFIX) private readonly appLinkPrefix: string,
  ) {}

  @Public()
  @Get(':code')
  @ThrottleAddress()
  async getInvitePage(
    @Param('code') codeText: string,
    @Res({ passthrough: true }) response: Response,
  ): Promise<string> {
    const code = inviteCodeSchema.safeParse(codeText).data;
    const preview = code && (await this.acceptance.findPreview(code));
    if (!preview) {
      response.status(HttpStatus.NOT_FOUND);
      return renderPage(INVITE_PROBLEM_TEXTS.unknown);
    }
    if (preview.status !== 'open') {
      response.status(HttpStatus.GONE);
      return renderPage(INVITE_PROBLEM_TEXTS[preview.status]);
    }
    return renderPage({
      title: `Join ${preview.organizationName}`,
      message: describeInvite(preview),
      openInvite: {
        appLink: this.appLinkPrefix + getInvitePath(code),
        code: formatInviteCode(code),
      },
    });
  }
}
