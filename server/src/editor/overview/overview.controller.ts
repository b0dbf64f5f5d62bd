import { Controller, Get } from '@nestjs/common';
import { EditorOnly } from '../../auth/auth.decorators.ts';
import { Returns } from '../../common/route.decorators.ts';
import { type EditorOverview, editorOverviewSchema } from './overview.schemas.ts';
import { OverviewService } from './overview.service.ts';

@Controller('editor/overview')
@EditorOnly()
export class OverviewController {
  constructor(private readonly overviewService: OverviewService) {}

  @Get()
  @Returns(editorOverviewSchema)
  getEditorOverview(): Promise<EditorOverview> {
    return this.overviewService.getOverview();
  }
}
