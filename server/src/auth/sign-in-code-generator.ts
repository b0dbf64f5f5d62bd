import { randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH } from '../../../engine/src/index.ts';

export const SIGN_IN_CODE_GENERATOR = Symbol('SIGN_IN_CODE_GENERATOR');

export interface SignInCodeGenerator {
  generateCode(): string;
}

export const randomSignInCodeGenerator: SignInCodeGenerator = {
  generateCode: () =>
    String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0'),
};
