import { Controller, Get, Inject } from '@nestjs/common';
import { z } from 'zod';
import { Public } from '../auth/auth.decorators.ts';
import { ApiError } from '../common/api-error.ts';
import { Returns } from '../common/route.decorators.ts';
import { DATABASE, type Database } from '../database/database.ts';

const healthSchema = z.object({ status: z.literal('ok') }).meta({ id: 'Health' });

@Controller('health')
export class HealthController {
  constructor(@Inject(DATABASE) private readonly database: Database) {}

  @Get()
  @Public()
  @Returns(healthSchema)
  async getHealth(): Promise<z.infer<typeof healthSchema>> {
    try {
      await this.database.execute('select 1');
    } catch {
      throw new ApiError('service_unavailable', 'The database is unreachable');
    }
    return { status: 'ok' };
  }
}
