import { Controller, Get, Inject, Param, StreamableFile } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { Public } from '../auth/auth.decorators.ts';
import { slugSchema } from '../common/common.schemas.ts';
import { CONFIG, type Config } from '../config/config.ts';
import { renderLegalPage } from './render-legal-page.ts';

/** The public pages that the store listings link to. */
@Controller('legal')
export class LegalPagesController {
  constructor(@Inject(CONFIG) private readonly config: Config) {}

  @Get(':name')
  @Public()
  @ApiOkResponse({ content: { 'text/html': { schema: { type: 'string' } } } })
  getLegalPage(@Param('name', { schema: slugSchema }) name: string): StreamableFile {
    const html = renderLegalPage(name, this.config.SUPPORT_EMAIL);
    return new StreamableFile(Buffer.from(html), { type: 'text/html; charset=utf-8' });
  }
}
