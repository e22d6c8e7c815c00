import { appState } from './app-state';
import { mockAppState } from './test-support/app-state-events';

describe('appState', () => {
  it('counts the inactive state as foreground', () => {
    const emitAppState = mockAppState('inactive');
    const listener = jest.fn();
    appState.subscribe(listener);

    emitAppState('active');
    emitAppState('inactive');

    expect(listener.mock.calls).toEqual([[true]]);
  });

  it('reports leaving and returning', () => {
    const emitAppState = mockAppState('active');
    const listener = jest.fn();
    appState.subscribe(listener);

    emitAppState('background');
    emitAppState('active');

    expect(listener.mock.calls).toEqual([[true], [false], [true]]);
  });
});
