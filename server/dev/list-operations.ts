import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { OPENAPI_FILE_PATH } from './openapi-document.ts';

const methodSchema = z.enum(['get', 'post', 'put', 'patch', 'delete']);

const operationSchema = z.object({
  operationId: z.string(),
  'x-access-level': z.enum(['public', 'pro', 'editor']).optional(),
  parameters: z.array(z.object({ name: z.string(), in: z.enum(['path', 'query', 'header']) })),
  requestBody: z.object({ content: z.record(z.string(), z.unknown()) }).optional(),
});

const documentSchema = z.object({
  paths: z.record(z.string(), z.record(z.string(), operationSchema)),
});

export interface Operation {
  operationId: string;
  method: z.infer<typeof methodSchema>;
  /** With placeholders, such as `/sessions/{id}`. */
  path: string;
  accessLevel: 'public' | 'signedIn' | 'pro' | 'editor';
  parameters: z.infer<typeof operationSchema>['parameters'];
  bodyMediaType: string | undefined;
}

/** Lists every route of `openapi.json`. */
export function listOperations(): Operation[] {
  const { paths } = documentSchema.parse(JSON.parse(readFileSync(OPENAPI_FILE_PATH, 'utf8')));
  return Object.entries(paths).flatMap(([path, operationByMethod]) =>
    Object.entries(operationByMethod).map(([method, operation]) => ({
      operationId: operation.operationId,
      method: methodSchema.parse(method),
      path,
      accessLevel: operation['x-access-level'] ?? 'signedIn',
      parameters: operation.parameters,
      bodyMediaType: Object.keys(operation.requestBody?.content ?? {})[0],
    })),
  );
}
