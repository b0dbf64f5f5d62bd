import { Module } from '@nestjs/common';
import { EntitlementsModule } from '../entitlements/entitlements.module.ts';
import { PurchasesController } from './purchases.controller.ts';
import { PurchasesRepository } from './purchases.repository.ts';
import { PurchasesService } from './purchases.service.ts';

@Module({
  imports: [EntitlementsModule],
  controllers: [PurchasesController],
  providers: [PurchasesRepository, PurchasesService],
})
export class PurchasesModule {}
