import { Body, Controller, Headers, Post } from '@nestjs/common';
import { type AuthUser, CurrentUser, Public } from '../auth/auth.decorators.ts';
import { Returns, ReturnsNoContent } from '../common/route.decorators.ts';
import { type Entitlement, entitlementSchema } from '../entitlements/entitlements.schemas.ts';
import {
  type AppStoreNotification,
  appStoreNotificationSchema,
  type PlayStoreNotification,
  playStoreNotificationSchema,
  type VerifyPurchaseRequest,
  verifyPurchaseSchema,
} from './purchases.schemas.ts';
import { PurchasesService } from './purchases.service.ts';

@Controller('purchases')
export class PurchasesController {
  constructor(private readonly purchasesService: PurchasesService) {}

  @Post()
  @Returns(entitlementSchema)
  verifyPurchase(
    @CurrentUser() user: AuthUser,
    @Body({ schema: verifyPurchaseSchema }) body: VerifyPurchaseRequest,
  ): Promise<Entitlement> {
    return this.purchasesService.verifyPurchase(user.id, body);
  }

  @Post('app-store-notifications')
  @Public()
  @ReturnsNoContent()
  handleAppStoreNotification(
    @Body({ schema: appStoreNotificationSchema }) body: AppStoreNotification,
  ): Promise<void> {
    return this.purchasesService.handleNotification('appStore', { payload: body.signedPayload });
  }

  @Post('play-store-notifications')
  @Public()
  @ReturnsNoContent()
  handlePlayStoreNotification(
    @Body({ schema: playStoreNotificationSchema }) body: PlayStoreNotification,
    @Headers('authorization') authorization?: string,
  ): Promise<void> {
    return this.purchasesService.handleNotification('playStore', {
      payload: body.message.data,
      authorization,
    });
  }
}
