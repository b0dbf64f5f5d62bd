import type { Config } from '../../src/config/config.ts';
import type { TutorModel } from '../../src/tutor/tutor-model.ts';

export function createDevTutorModel(_config: Config): TutorModel {
  return {};
}
