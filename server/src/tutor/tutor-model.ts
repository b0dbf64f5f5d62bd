export const TUTOR_MODEL = Symbol('TUTOR_MODEL');

export interface TutorModel {}
