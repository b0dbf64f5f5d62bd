import { Body, Controller, Get, Patch } from '@nestjs/common';
import { type AuthUser, CurrentUser } from '../auth/auth.decorators.ts';
import { Returns } from '../common/route.decorators.ts';
import {
  type UpdateUserRequest,
  updateUserSchema,
  type User,
  userSchema,
} from './users.schemas.ts';
import { UsersService } from './users.service.ts';

@Controller('me')
export class UsersController {
  constructor(private readonly usersService: UsersService) {}

  @Get()
  @Returns(userSchema)
  getUser(@CurrentUser() user: AuthUser): User {
    return this.usersService.getUser(user);
  }

  @Patch()
  @Returns(userSchema)
  updateUser(
    @CurrentUser() user: AuthUser,
    @Body({ schema: updateUserSchema }) body: UpdateUserRequest,
  ): Promise<User> {
    return this.usersService.updateUser(user, body);
  }
}
