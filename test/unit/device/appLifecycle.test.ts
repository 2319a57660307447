import { createAppLifecycle } from '../../../src/device/appLifecycle';
import { createEmitter } from '../../fakes/emitter';

function createFixture(currentState) {
  const changes = createEmitter();
  const appState = {
    currentState,
    addEventListener: (_type, listener) => ({ remove: changes.subscribe(listener) }),
  };
  function setState(state) {
    appState.currentState = state;
    changes.emit(state);
  }
  return { appLifecycle: createAppLifecycle(appState), setState, onChange: jest.fn() };
}

it.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
  ['unknown', false],
])('maps the state %s to isForeground %s', (state, expected) => {
  expect(createFixture(state).appLifecycle.isForeground()).toBe(expected);
});

it('reports one change for a lock and one for an unlock', () => {
  const { appLifecycle, setState, onChange } = createFixture('active');
  appLifecycle.subscribe(onChange);
  ['inactive', 'background', 'inactive', 'active'].forEach(setState);
  expect(onChange.mock.calls).toEqual([[false], [true]]);
});

it('reports nothing after unsubscribing', () => {
  const { appLifecycle, setState, onChange } = createFixture('active');
  appLifecycle.subscribe(onChange)();
  setState('background');
  expect(onChange).not.toHaveBeenCalled();
});
