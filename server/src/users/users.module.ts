import { Module } from '@nestjs/common';
import { UserLockService } from './user-lock.service.ts';
import { UsersController } from './users.controller.ts';
import { UsersRepository } from './users.repository.ts';
import { UsersService } from './users.service.ts';

@Module({
  controllers: [UsersController],
  providers: [UserLockService, UsersRepository, UsersService],
  exports: [UserLockService, UsersRepository],
})
export class UsersModule {}
