import { Controller, Delete, Get, type StreamableFile } from '@nestjs/common';
import { type AuthUser, CurrentUser } from '../auth/auth.decorators.ts';
import { Returns, ReturnsNoContent } from '../common/route.decorators.ts';
import { accountExportSchema } from './account.schemas.ts';
import { AccountDeletionService } from './account-deletion.service.ts';
import { AccountExportService } from './account-export.service.ts';

@Controller('me')
export class AccountController {
  constructor(
    private readonly exportService: AccountExportService,
    private readonly deletionService: AccountDeletionService,
  ) {}

  @Get('export')
  @Returns(accountExportSchema)
  exportAccount(@CurrentUser() user: AuthUser): StreamableFile {
    return this.exportService.exportAccount(user);
  }

  @Delete()
  @ReturnsNoContent()
  deleteAccount(@CurrentUser() user: AuthUser): Promise<void> {
    return this.deletionService.deleteAccount(user.id);
  }
}
