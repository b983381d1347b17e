import { AppState } from 'react-native';
import { appLifecycle } from './appLifecycle';

it.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
])('maps the state "%s" to isForeground %s', (state, isForeground) => {
  const listener = jest.fn();
  appLifecycle.subscribe(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;

  emitState(state);

  expect(listener).toHaveBeenCalledWith(isForeground);
});

it('removes its listener on unsubscribe', () => {
  const remove = jest.fn();
  AppState.addEventListener.mockReturnValueOnce({ remove });
  const unsubscribe = appLifecycle.subscribe(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalled();
});
