import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { CrashBoundary } from './CrashBoundary';

jest.useFakeTimers();

test('CrashBoundary reports each render error and remounts its children on Restart', () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const error = new Error('render failed');
  const recordError = jest.fn();
  let shouldThrow = true;
  function Content() {
    if (shouldThrow) {
      throw error;
    }
    return <Text>Today</Text>;
  }

  render(
    <CrashBoundary crashReporter={{ recordError }}>
      <Content />
    </CrashBoundary>,
  );
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(recordError.mock.calls).toEqual([[error]]);

  fireEvent.press(screen.getByRole('button', { name: 'Restart' }));
  expect(recordError).toHaveBeenCalledTimes(2);

  shouldThrow = false;
  fireEvent.press(screen.getByRole('button', { name: 'Restart' }));
  expect(screen.getByText('Today')).toBeOnTheScreen();
  expect(screen.queryByText('Something went wrong')).toBeNull();
});
