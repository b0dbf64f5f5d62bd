import { createTutorModel } from '../../src/tutor/create-tutor-model.ts';
import type { TutorModel } from '../../src/tutor/tutor-model.ts';
import type { TutorSettings } from '../../src/tutor/tutor.settings.ts';
import { createFakeTutorModel } from './fake/fake-tutor-model.ts';
import { tutorDevSettings } from './tutor.dev-settings.ts';

/** Returns the real adapter when the environment sets `TUTOR_API_KEY`, and otherwise the fake. */
export function createDevTutorModel(settings: TutorSettings): TutorModel {
  const hasApiKey = settings.TUTOR_API_KEY !== tutorDevSettings.TUTOR_API_KEY;
  return hasApiKey ? createTutorModel(settings) : createFakeTutorModel();
}
