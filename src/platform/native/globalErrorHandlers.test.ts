import { waitFor } from '@testing-library/react-native';
import { FakeErrorReporter } from '../../../test/fakes/FakeErrorReporter';
import { registerGlobalErrorHandlers } from './globalErrorHandlers';

const error = new TypeError('undefined is not a function');
const originalHandler = ErrorUtils.getGlobalHandler();

afterEach(() => {
  ErrorUtils.setGlobalHandler(originalHandler);
  delete global.HermesInternal;
});

function registerHandlers() {
  const errorReporter = new FakeErrorReporter();
  const handleByDefault = jest.fn();
  const enablePromiseRejectionTracker = jest.fn();
  ErrorUtils.setGlobalHandler(handleByDefault);
  global.HermesInternal = { enablePromiseRejectionTracker };
  registerGlobalErrorHandlers(errorReporter);
  const [rejectionTracker] = enablePromiseRejectionTracker.mock.lastCall;
  return { errorReporter, handleByDefault, rejectionTracker };
}

it('reports a fatal error before the default handler ends the process', () => {
  const { errorReporter, handleByDefault } = registerHandlers();

  ErrorUtils.reportFatalError(error);

  expect(errorReporter.reports).toEqual([{ error, source: 'uncaught' }]);
  expect(handleByDefault).not.toHaveBeenCalled();
});

it('passes a fatal error on to the default handler', async () => {
  const { handleByDefault } = registerHandlers();

  ErrorUtils.reportFatalError(error);

  await waitFor(() => expect(handleByDefault).toHaveBeenCalledWith(error, true));
});

it('reports an unhandled rejection', () => {
  const { errorReporter, rejectionTracker } = registerHandlers();

  rejectionTracker.onUnhandled(1, error);

  expect(errorReporter.reports).toEqual([{ error, source: 'rejection' }]);
});
