import { Body, Controller, Delete, Get, Param, Post, UseGuards } from '@nestjs/common';
import { ThrottlerGuard } from '@nestjs/throttler';
import { type AuthUser, CurrentUser } from '../auth/auth.decorators.ts';
import { uuidSchema } from '../common/common.schemas.ts';
import { Returns, ReturnsNoContent } from '../common/route.decorators.ts';
import {
  type Passkey,
  type PasskeyCreationOptions,
  passkeyCreationOptionsSchema,
  type PasskeyList,
  passkeyListSchema,
  passkeySchema,
  type RegisterPasskeyRequest,
  registerPasskeySchema,
} from './passkeys.schemas.ts';
import { PasskeysService } from './passkeys.service.ts';

@Controller('passkeys')
export class PasskeysController {
  constructor(private readonly passkeysService: PasskeysService) {}

  @Get()
  @Returns(passkeyListSchema)
  listPasskeys(@CurrentUser() user: AuthUser): Promise<PasskeyList> {
    return this.passkeysService.listPasskeys(user.id);
  }

  @Post('options')
  @UseGuards(ThrottlerGuard)
  @Returns(passkeyCreationOptionsSchema)
  createPasskeyOptions(@CurrentUser() user: AuthUser): Promise<PasskeyCreationOptions> {
    return this.passkeysService.createRegistrationOptions(user);
  }

  @Post()
  @Returns(passkeySchema)
  registerPasskey(
    @CurrentUser() user: AuthUser,
    @Body({ schema: registerPasskeySchema }) body: RegisterPasskeyRequest,
  ): Promise<Passkey> {
    return this.passkeysService.registerPasskey(user.id, body);
  }

  @Delete(':id')
  @ReturnsNoContent()
  deletePasskey(
    @CurrentUser() user: AuthUser,
    @Param('id', { schema: uuidSchema }) id: string,
  ): Promise<void> {
    return this.passkeysService.deletePasskey(user.id, id);
  }
}
