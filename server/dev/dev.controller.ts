import { Body, Controller, Post, Put } from '@nestjs/common';
import { Public } from '../src/auth/auth.decorators.ts';
import { type SignInResult, signInResultSchema } from '../src/auth/auth.schemas.ts';
import { Returns, ReturnsNoContent } from '../src/common/route.decorators.ts';
import {
  type CreateDevUserRequest,
  createDevUserSchema,
  type SaveDevEntitlementRequest,
  saveDevEntitlementSchema,
} from './dev.schemas.ts';
import { DevUsersService } from './seed/dev-users.service.ts';

/** Arranges state for end-to-end tests. Only the dev entry registers it. */
@Controller('dev')
@Public()
export class DevController {
  constructor(private readonly devUsersService: DevUsersService) {}

  @Post('users')
  @Returns(signInResultSchema)
  createUser(
    @Body({ schema: createDevUserSchema }) body: CreateDevUserRequest,
  ): Promise<SignInResult> {
    return this.devUsersService.createLearner(body);
  }

  @Put('entitlements')
  @ReturnsNoContent()
  saveEntitlement(
    @Body({ schema: saveDevEntitlementSchema }) body: SaveDevEntitlementRequest,
  ): Promise<void> {
    return this.devUsersService.saveEntitlement(body);
  }
}
