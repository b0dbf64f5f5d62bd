import '../../../i18n';

import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { EMPTY_ANSWER_DRAFT } from '../../../utils/answerDraft';
import { QuestionView } from './QuestionView';

const SINGLE_ITEM = {
  id: 'item-1',
  type: 'single',
  stem: 'Which drug?',
  passage: null,
  choices: [
    { key: 'a', text: 'Calcium', explanation: 'It reverses tetany.' },
    { key: 'b', text: 'Potassium', explanation: 'It is not low.' },
    { key: 'c', text: 'Propranolol', explanation: 'It slows the pulse.' },
  ],
  correctKeys: ['a'],
  numericAnswer: null,
  tolerance: null,
  unit: null,
  rationale: 'Calcium falls.',
};
const MULTI_ITEM = { ...SINGLE_ITEM, type: 'multi', correctKeys: ['a', 'c'] };
const NUMERIC_ITEM = {
  ...SINGLE_ITEM,
  type: 'numeric',
  choices: [],
  correctKeys: [],
  numericAnswer: 2.5,
  tolerance: 0.1,
  unit: 'mL',
};

function StatefulQuestion(props) {
  const [draft, setDraft] = useState(EMPTY_ANSWER_DRAFT);
  return <QuestionView item={SINGLE_ITEM} draft={draft} onChangeDraft={setDraft} {...props} />;
}

function pressControls(...labels) {
  labels.forEach(label => fireEvent.press(screen.getByLabelText(label)));
}

describe('while answering', () => {
  it('letters choices by displayed position', () => {
    render(<StatefulQuestion choiceOrder={['c', 'a', 'b']} />);

    expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName('A. Propranolol');
  });

  it('keeps only the latest selection of a single-choice item', () => {
    render(<StatefulQuestion />);

    pressControls('A. Calcium', 'B. Potassium');

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('B. Potassium');
  });

  it('toggles the choices of a multiple-select item', () => {
    render(<StatefulQuestion item={MULTI_ITEM} />);

    pressControls('A. Calcium', 'B. Potassium', 'C. Propranolol', 'A. Calcium');

    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
  });

  it('deselects a choice that is crossed out', () => {
    render(<StatefulQuestion />);

    pressControls('A. Calcium', 'Cross out', 'A. Calcium');

    expect(screen.getByRole('radio', { name: 'A. Calcium, crossed out' })).not.toBeChecked();
  });

  it('leaves cross-out mode on the next item', () => {
    render(<StatefulQuestion />);
    pressControls('Cross out');

    screen.rerender(<StatefulQuestion item={{ ...SINGLE_ITEM, id: 'item-2' }} />);

    expect(screen.getByRole('checkbox', { name: 'Cross out' })).not.toBeChecked();
  });

  it('hides the rationale and explanations', () => {
    render(<StatefulQuestion />);

    expect(screen.queryByText(/Calcium falls|It reverses tetany/)).toBeNull();
  });

  it('accepts a negative fraction from the keypad', () => {
    render(<StatefulQuestion item={NUMERIC_ITEM} />);

    pressControls('5', 'Fraction bar', '3', 'Backspace', '2', 'Minus');

    expect(screen.getByLabelText('Your answer: -5/2 mL')).toBeOnTheScreen();
  });

  it.each([
    [['Minus'], 0],
    [['1', 'Fraction bar'], 0],
    [['1', 'Fraction bar', '0'], 1],
    [['1', 'Decimal point', 'Decimal point'], 1],
  ])('after keys %j shows %i errors', (labels, expectedCount) => {
    render(<StatefulQuestion item={NUMERIC_ITEM} />);

    pressControls(...labels);

    expect(screen.queryAllByRole('alert')).toHaveLength(expectedCount);
  });
});

describe('after submission', () => {
  it.each([
    ['Your answer. It is not low.', SINGLE_ITEM, ['b']],
    ['Correct answer. It reverses tetany.', SINGLE_ITEM, ['b']],
    ['Calcium falls.', SINGLE_ITEM, ['a']],
    ["You didn't answer this question.", SINGLE_ITEM, null],
    ['Correct, but not picked. It slows the pulse.', MULTI_ITEM, ['a']],
    ['0 mL', NUMERIC_ITEM, 0],
    ['2.5 mL', NUMERIC_ITEM, null],
    ['Correct answer. Your answer, 2.4 mL, is close enough.', NUMERIC_ITEM, 2.4],
  ])('shows "%s"', (expectedText, item, submittedAnswer) => {
    render(<QuestionView item={item} submittedAnswer={submittedAnswer} />);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('reveals the explanation of another choice on request', () => {
    render(<QuestionView item={SINGLE_ITEM} submittedAnswer={['a']} />);

    pressControls('Why not Propranolol?');

    expect(screen.getByText('It slows the pulse.')).toBeOnTheScreen();
  });
});
