import { Module } from '@nestjs/common';
import { EntitlementsController } from './entitlements.controller.ts';
import { EntitlementsRepository } from './entitlements.repository.ts';

@Module({
  controllers: [EntitlementsController],
  providers: [EntitlementsRepository],
  exports: [EntitlementsRepository],
})
export class EntitlementsModule {}
