import { Body, Controller, Get, Param, Put } from '@nestjs/common';
import { EditorOnly } from '../../auth/auth.decorators.ts';
import { slugSchema } from '../../common/common.schemas.ts';
import { Returns } from '../../common/route.decorators.ts';
import {
  type Blueprint,
  blueprintSchema,
  type SaveBlueprintRequest,
  saveBlueprintSchema,
} from './blueprints.schemas.ts';
import { BlueprintsService } from './blueprints.service.ts';

@Controller('exams/:id/blueprint')
@EditorOnly()
export class BlueprintsController {
  constructor(private readonly blueprintsService: BlueprintsService) {}

  @Get()
  @Returns(blueprintSchema)
  getBlueprint(@Param('id', { schema: slugSchema }) id: string): Promise<Blueprint> {
    return this.blueprintsService.getBlueprint(id);
  }

  @Put()
  @Returns(blueprintSchema)
  saveBlueprint(
    @Param('id', { schema: slugSchema }) id: string,
    @Body({ schema: saveBlueprintSchema }) body: SaveBlueprintRequest,
  ): Promise<Blueprint> {
    return this.blueprintsService.saveBlueprint(id, body);
  }
}
