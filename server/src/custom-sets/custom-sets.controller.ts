import { Body, Controller, Delete, Param, Put } from '@nestjs/common';
import { type AuthUser, CurrentUser } from '../auth/auth.decorators.ts';
import { uuidSchema } from '../common/common.schemas.ts';
import { ReturnsNoContent } from '../common/route.decorators.ts';
import { type SaveCustomSetRequest, saveCustomSetSchema } from './custom-sets.schemas.ts';
import { CustomSetsService } from './custom-sets.service.ts';

@Controller('custom-sets')
export class CustomSetsController {
  constructor(private readonly customSetsService: CustomSetsService) {}

  @Put(':id')
  @ReturnsNoContent()
  saveCustomSet(
    @CurrentUser() user: AuthUser,
    @Param('id', { schema: uuidSchema }) id: string,
    @Body({ schema: saveCustomSetSchema }) body: SaveCustomSetRequest,
  ): Promise<void> {
    return this.customSetsService.saveCustomSet(user, id, body);
  }

  @Delete(':id')
  @ReturnsNoContent()
  deleteCustomSet(
    @CurrentUser() user: AuthUser,
    @Param('id', { schema: uuidSchema }) id: string,
  ): Promise<void> {
    return this.customSetsService.deleteCustomSet(user.id, id);
  }
}
