import { act } from '@testing-library/react-native';

export class FakeEventSource<Event> {
  private listeners = new Set<(event: Event) => void>();

  subscribe(listener: (event: Event) => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  async emit(event: Event) {
    await act(async () => this.listeners.forEach(listener => listener(event)));
  }
}
