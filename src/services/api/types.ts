import type { components, operations } from './schema.generated';

export type Schemas = components['schemas'];

type JsonRequest = { requestBody: { content: { 'application/json': unknown } } };
/** The JSON request body of a generated operation, such as `Operations['updateUser']`. */
export type RequestBody<Operation extends JsonRequest> =
  Operation['requestBody']['content']['application/json'];
export type Operations = operations;

export type AttemptUpload = Schemas['AttemptUpload'];
export type Bookmark = Schemas['Bookmark'];
export type CustomSet = Schemas['CustomSet'];
export type Enrollment = Schemas['Enrollment'];
export type Entitlement = Schemas['Entitlement'];
export type Exam = Schemas['Exam'];
export type Domain = Exam['domains'][number];
export type Flashcard = Schemas['Flashcard'];
export type FlashcardGradeUpload = Schemas['FlashcardGradeUpload'];
export type Item = Schemas['Item'];
export type ItemIndex = Schemas['ItemIndex'];
export type ProgressChanges = Schemas['ProgressChanges'];
export type Session = Schemas['Session'];
export type SessionAnswer = Schemas['SessionAnswer'];
export type SessionDetail = Schemas['SessionDetail'];
export type SessionResult = Schemas['SessionResult'];
export type SignInResult = Schemas['SignInResult'];
export type UploadResults = Schemas['UploadResults'];
export type User = Schemas['User'];
