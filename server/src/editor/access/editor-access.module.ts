import { Module } from '@nestjs/common';
import { EditorAccessRepository } from './editor-access.repository.ts';

/** Only a command loads it: no route can grant the editor flag. */
@Module({ providers: [EditorAccessRepository] })
export class EditorAccessModule {}
