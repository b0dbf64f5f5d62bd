import {
  type DynamicModule,
  type INestApplicationContext,
  Module,
  type Type,
} from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import { CLOCK, systemClock } from '../common/clock.ts';
import { DependenciesModule } from '../common/dependencies.module.ts';
import { type Environment, parseSettings } from '../config/parse-settings.ts';
import { DatabaseModule } from '../database/database.module.ts';
import { databaseConfigSchema } from '../database/database.settings.ts';

@Module({})
class CommandModule {}

/** Runs `operation` with the providers of `featureModule`. It needs the database settings only. */
export async function runCommand<Result>(
  featureModule: Type,
  environment: Environment,
  operation: (context: INestApplicationContext) => Promise<Result>,
): Promise<Result> {
  const rootModule: DynamicModule = {
    module: CommandModule,
    imports: [
      DatabaseModule.register(parseSettings(databaseConfigSchema, environment)),
      DependenciesModule.register([{ provide: CLOCK, useValue: systemClock }]),
      featureModule,
    ],
  };
  const context = await NestFactory.createApplicationContext(rootModule, {
    logger: false,
    abortOnError: false,
  });
  try {
    return await operation(context);
  } finally {
    await context.close();
  }
}
