import '../../i18n';

import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { Text } from '../atoms/Text';
import { ConfirmDialog } from './ConfirmDialog';
import { DatePickerSheet } from './DatePickerSheet';
import { SelectField } from './SelectField';
import { Sheet } from './Sheet';
import { SheetProvider } from './SheetProvider';
import { ToastProvider } from './toast/ToastProvider';
import { useToast } from './toast/useToast';

const RENDER_OPTIONS = { wrapper: SheetProvider };

function buildSheet(props) {
  return (
    <Sheet isOpen title="Rules" onClose={jest.fn()} {...props}>
      <Text>Body</Text>
    </Sheet>
  );
}

describe('Sheet', () => {
  it('removes its content when closed', async () => {
    render(buildSheet(), RENDER_OPTIONS);
    await screen.findByText('Body');

    screen.rerender(buildSheet({ isOpen: false }));

    expect(screen.queryByText('Body')).toBeNull();
  });

  it('does not call onClose when its owner closes it', async () => {
    const onClose = jest.fn();
    render(buildSheet({ onClose }), RENDER_OPTIONS);
    await screen.findByText('Body');

    screen.rerender(buildSheet({ onClose, isOpen: false }));

    expect(onClose).not.toHaveBeenCalled();
  });

  it('calls onClose on the Android back button', async () => {
    const onClose = jest.fn();
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    render(buildSheet({ onClose }), RENDER_OPTIONS);
    await screen.findByText('Body');
    const [, pressBack] = addEventListener.mock.lastCall;

    pressBack();

    expect(onClose).toHaveBeenCalledTimes(1);
  });
});

it('SelectField reports the option chosen in its sheet', async () => {
  const onChange = jest.fn();
  render(
    <SelectField
      label="Exam"
      value={null}
      options={[{ value: 'sat', label: 'SAT' }]}
      onChange={onChange}
    />,
    RENDER_OPTIONS,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Exam, Choose' }));

  fireEvent.press(await screen.findByRole('radio', { name: 'SAT' }));

  expect(onChange).toHaveBeenCalledWith('sat');
});

describe('DatePickerSheet', () => {
  function renderPicker(onChange = jest.fn()) {
    render(
      <DatePickerSheet
        isOpen
        title="Exam date"
        value={null}
        minDate="2027-01-10"
        onChange={onChange}
        onClose={jest.fn()}
      />,
      RENDER_OPTIONS,
    );
  }

  it('reports a day of the next month', async () => {
    const onChange = jest.fn();
    renderPicker(onChange);
    fireEvent.press(await screen.findByRole('button', { name: 'Next month' }));

    fireEvent.press(screen.getByLabelText('February 26, 2027'));

    expect(onChange).toHaveBeenCalledWith('2027-02-26');
  });

  it('disables days before minDate', async () => {
    renderPicker();

    expect(await screen.findByLabelText('January 9, 2027')).toBeDisabled();
  });
});

it('ConfirmDialog cannot be cancelled while its action runs', () => {
  render(
    <ConfirmDialog
      isOpen
      isLoading
      title="Delete?"
      message="It is final."
      confirmLabel="Delete"
      onConfirm={jest.fn()}
      onCancel={jest.fn()}
    />,
  );

  expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
});

describe('a toast', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  function showToast(options) {
    const { result } = renderHook(useToast, { wrapper: ToastProvider });
    act(() => result.current.showToast(options));
  }

  it.each([
    [3_400, 1],
    [3_500, 0],
  ])('after %i ms is shown %i times', (elapsedMs, expectedCount) => {
    showToast({ message: 'Saved' });

    act(() => jest.advanceTimersByTime(elapsedMs));

    expect(screen.queryAllByText('Saved')).toHaveLength(expectedCount);
  });
});
