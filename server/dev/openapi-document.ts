import { NestFactory } from '@nestjs/core';
import { FastifyAdapter } from '@nestjs/platform-fastify';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { AppModule } from '../src/app.module.ts';
import { systemClock } from '../src/common/clock.ts';
import { createDevDependencies } from './dev-dependencies.ts';

export const OPENAPI_FILE_PATH = 'openapi.json';

/** Returns the text of `openapi.json`. Preview mode creates no provider, so it needs no database. */
export async function renderOpenApiDocument(): Promise<string> {
  const rootModule = AppModule.register(createDevDependencies({}, systemClock));
  const app = await NestFactory.create(rootModule, new FastifyAdapter(), {
    preview: true,
    logger: ['error'],
  });
  const baseDocument = new DocumentBuilder()
    .setTitle('Handa API')
    .setVersion('1.0.0')
    .addSecurity('bearer', { type: 'http', scheme: 'bearer' })
    .addSecurityRequirements('bearer')
    .build();
  const document = SwaggerModule.createDocument(app, baseDocument, {
    operationIdFactory: (_controllerName, methodName) => methodName,
  });
  return `${JSON.stringify(document, null, 2)}\n`;
}
