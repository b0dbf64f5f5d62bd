import { applyDecorators, createParamDecorator, SetMetadata } from '@nestjs/common';
import { ApiExtension, ApiSecurity } from '@nestjs/swagger';
import type { FastifyRequest } from 'fastify';
import type { Entitlement } from '../entitlements/entitlements.schemas.ts';
import type { User } from '../users/users.schemas.ts';

export interface AuthUser extends User {
  entitlement: Entitlement;
  tokenHash: string;
}

export interface AuthRequest extends FastifyRequest {
  user?: AuthUser;
}

/** A route without an access level is open to every signed-in user. */
export type AccessLevel = 'public' | 'pro' | 'editor';
export const ACCESS_LEVEL = Symbol('ACCESS_LEVEL');

type RouteDecorator = ClassDecorator & MethodDecorator;

function setAccessLevel(accessLevel: AccessLevel): RouteDecorator {
  return applyDecorators(
    SetMetadata(ACCESS_LEVEL, accessLevel),
    ApiExtension('x-access-level', accessLevel),
  );
}

export function Public(): RouteDecorator {
  return applyDecorators(setAccessLevel('public'), ApiSecurity({}));
}

export function ProOnly(): RouteDecorator {
  return setAccessLevel('pro');
}

export function EditorOnly(): RouteDecorator {
  return setAccessLevel('editor');
}

export const CurrentUser = createParamDecorator(
  (_data: unknown, context) => context.switchToHttp().getRequest<AuthRequest>().user,
);
