import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { TimePicker } from './TimePicker';

jest.useFakeTimers();

function renderTimePicker() {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(
    <TimePicker isVisible title="Earliest time" value="09:05" {...callbacks} />,
  );
  return callbacks;
}

test('TimePicker shows its title and confirms an unchanged value', () => {
  const { onConfirm } = renderTimePicker();
  fireEvent.press(screen.getByText('Confirm'));

  expect(screen.getByText('Earliest time')).toBeOnTheScreen();
  expect(onConfirm).toHaveBeenCalledWith('09:05');
});

test('TimePicker returns the selected time as HH:mm', () => {
  const { onConfirm } = renderTimePicker();
  fireEvent(
    screen.UNSAFE_getByType(DateTimePicker),
    'change',
    {},
    new Date(2024, 0, 10, 13, 30),
  );
  fireEvent.press(screen.getByText('Confirm'));

  expect(onConfirm).toHaveBeenCalledWith('13:30');
});

test('TimePicker returns no value on cancel', () => {
  const { onConfirm, onCancel } = renderTimePicker();
  fireEvent.press(screen.getByText('Cancel'));

  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});
