import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ApiError } from '../common/api-error.ts';
import { ACCESS_LEVEL, type AccessLevel, type AuthRequest } from './auth.decorators.ts';
import { AuthTokensService } from './auth-tokens.service.ts';

const BEARER_PATTERN = /^Bearer (\S+)$/i;

@Injectable()
export class AuthGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly authTokensService: AuthTokensService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const accessLevel = this.reflector.getAllAndOverride<AccessLevel | undefined>(ACCESS_LEVEL, [
      context.getHandler(),
      context.getClass(),
    ]);
    if (accessLevel === 'public') return true;

    const request = context.switchToHttp().getRequest<AuthRequest>();
    const token = request.headers.authorization?.match(BEARER_PATTERN)?.[1];
    if (!token) throw new ApiError('unauthorized', 'The Authorization header has no bearer token');

    const user = await this.authTokensService.authenticateToken(token);
    if (accessLevel === 'pro' && !user.entitlement.pro) {
      throw new ApiError('pro_required', 'This route requires a Pro entitlement');
    }
    if (accessLevel === 'editor' && !user.isEditor) {
      throw new ApiError('editor_required', 'This route requires the editor flag');
    }
    request.user = user;
    return true;
  }
}
