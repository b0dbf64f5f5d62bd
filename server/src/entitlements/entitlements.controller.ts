import { Controller, Get } from '@nestjs/common';
import { type AuthUser, CurrentUser } from '../auth/auth.decorators.ts';
import { Returns } from '../common/route.decorators.ts';
import { type Entitlement, entitlementSchema } from './entitlements.schemas.ts';

@Controller('entitlements')
export class EntitlementsController {
  @Get()
  @Returns(entitlementSchema)
  getEntitlement(@CurrentUser() user: AuthUser): Entitlement {
    return user.entitlement;
  }
}
