import { act, render, screen } from '@testing-library/react-native';
import { ThemeProvider } from '../../providers/ThemeProvider';
import { hideToast, showToast } from '../../utils/toasts';
import { ToastHost } from './ToastHost';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('keeps a toast that is shown just after the previous one was hidden', () => {
  render(<ToastHost />, { wrapper: ThemeProvider });
  act(() => hideToast());

  act(() => {
    showToast('The save failed', 'danger');
    jest.advanceTimersByTime(300);
  });

  expect(screen.getByText('The save failed')).toBeOnTheScreen();
});
