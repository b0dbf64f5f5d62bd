import { parseCodeText } from './parseCodeText';

it.each([
  { previousCode: '12', text: '123', expectedCode: '123' },
  { previousCode: '12', text: '1', expectedCode: '1' },
  { previousCode: '12', text: '12a', expectedCode: '12' },
  { previousCode: '12', text: '12654321', expectedCode: '654321' },
  { previousCode: '123456', text: '1234567', expectedCode: '123456' },
  { previousCode: '', text: 'Code 654 321, valid for 10 minutes', expectedCode: '654321' },
])(
  'reads "$text" after "$previousCode" as $expectedCode',
  ({ previousCode, text, expectedCode }) => {
    expect(parseCodeText(text, previousCode)).toBe(expectedCode);
  },
);
