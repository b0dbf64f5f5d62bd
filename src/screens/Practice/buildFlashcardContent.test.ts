import { buildItem } from '../../../test/builders';
import { buildFlashcardContent } from './buildFlashcardContent';

it('uses only the stem when it can be answered without the choices', () => {
  expect(buildFlashcardContent(buildItem()).front).toBe('Which drug should the nurse have ready?');
});

it('adds the choices to a stem that refers to them', () => {
  expect(buildFlashcardContent(buildItem({ stem: 'Which of these?' })).front).toBe(
    'Which of these?\n\n- Potassium chloride\n- Calcium gluconate\n- Levothyroxine\n- Propranolol',
  );
});
