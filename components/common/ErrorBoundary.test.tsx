import { screen } from '@testing-library/react-native';

import { renderComponent } from '@/test/renderScreen';

import { ErrorBoundary } from './ErrorBoundary';

const renderError = new Error('Rendering failed');

function FailingComponent(): never {
  throw renderError;
}

test('ErrorBoundary reports the error and offers a restart when a child throws', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const crashReporter = { captureException: jest.fn() };

  await renderComponent(
    <ErrorBoundary crashReporter={crashReporter}>
      <FailingComponent />
    </ErrorBoundary>,
  );

  expect(crashReporter.captureException).toHaveBeenCalledWith(renderError);
  expect(screen.getByRole('button', { name: 'Reopen Etal' })).toBeOnTheScreen();
});
