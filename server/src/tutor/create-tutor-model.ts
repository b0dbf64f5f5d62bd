import type { Config } from '../config/config.ts';
import type { TutorModel } from './tutor-model.ts';

export function createTutorModel(_config: Config): TutorModel {
  return {};
}
