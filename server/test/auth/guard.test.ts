import { Controller, Get, Module } from '@nestjs/common';
import { describe, expect, it } from 'vitest';
import { EditorOnly, ProOnly } from '../../src/auth/auth.decorators.ts';
import { UsersRepository } from '../../src/users/users.repository.ts';
import { NOW } from '../support/test-clock.ts';
import { startTestServer } from '../support/test-server.ts';
import { createUser } from '../support/users.ts';

@Controller('guarded')
class GuardedController {
  @Get('pro')
  @ProOnly()
  getProResource() {
    return {};
  }

  @Get('editor')
  @EditorOnly()
  getEditorResource() {
    return {};
  }
}

@Module({ controllers: [GuardedController] })
class GuardedModule {}

const server = await startTestServer({ additionalModules: [GuardedModule] });

describe('the auth guard', () => {
  it.each(['', 'Bearer', 'Bearer unknown', 'Basic dXNlcg=='])(
    'refuses the Authorization header "%s"',
    async header => {
      const response = await server.api.get('/me').set('Authorization', header);

      expect(response).toMatchObject({ status: 401, body: { code: 'unauthorized' } });
    },
  );

  it('refuses a token after sign-out', async () => {
    const user = await createUser(server);

    await user.api.post('/auth/sign-out').expect(204);

    expect(await user.api.get('/me')).toHaveProperty('status', 401);
  });

  it('refuses a token after a year', async () => {
    const user = await createUser(server);

    server.clock.advanceTime({ years: 1 });

    expect(await user.api.get('/me')).toHaveProperty('status', 401);
  });

  it('refuses a deleted user', async () => {
    const user = await createUser(server);

    await server.app.get(UsersRepository).updateUser(user.id, { deletedAt: NOW });

    expect(await user.api.get('/me')).toHaveProperty('status', 401);
  });

  it.each([
    ['/guarded/pro', { isEditor: true }, 'pro_required'],
    ['/guarded/editor', { isPro: true }, 'editor_required'],
  ])('refuses %s to a user with %o', async (path, options, code) => {
    const user = await createUser(server, options);

    expect(await user.api.get(path)).toMatchObject({ status: 403, body: { code } });
  });

  it.each([
    ['/guarded/pro', { isPro: true }],
    ['/guarded/editor', { isEditor: true }],
  ])('allows %s to a user with %o', async (path, options) => {
    const user = await createUser(server, options);

    expect(await user.api.get(path)).toHaveProperty('status', 200);
  });
});
