import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LocationAccess, LocationService } from '@/services/appServices';
import type { Coordinates, Position } from '@/types/geo';

import { createEmitter } from './emitter';

/** Dana Drive, Harrisburg, Pennsylvania. */
export const START_POSITION: Position = { lat: 40.269244, lng: -76.819289, headingDegrees: null };

type PromptAnswer = Exclude<LocationAccess['permission'], 'undetermined'>;

interface FakeLocationState {
  position: Position;
  access: LocationAccess;
  promptAnswer: PromptAnswer;
  hasFix: boolean;
}

export interface FakeLocation extends LocationService {
  store: StoreApi<FakeLocationState>;
  /** Moves the phone and notifies the `watchPosition` listeners. */
  setPosition(position: Coordinates | Position): void;
  setAccess(access: Partial<LocationAccess>): void;
  /** Sets the highest permission that the prompts grant. */
  setPromptAnswer(promptAnswer: PromptAnswer): void;
  /** While `hasFix` is false, `getCurrentPosition` stays pending and watchers receive nothing. */
  setHasFix(hasFix: boolean): void;
}

function isGranted({ permission }: LocationAccess): boolean {
  return permission === 'foreground' || permission === 'background';
}

export function createFakeLocation(): FakeLocation {
  const positionEmitter = createEmitter<Position>();
  const store = createStore<FakeLocationState>(() => ({
    position: START_POSITION,
    access: { permission: 'undetermined', isServiceEnabled: true },
    promptAnswer: 'background',
    hasFix: true,
  }));

  function setAccess(access: Partial<LocationAccess>): void {
    store.setState((state) => ({ access: { ...state.access, ...access } }));
  }

  function waitForFix(): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = store.subscribe(({ hasFix }) => {
        if (hasFix) {
          unsubscribe();
          resolve();
        }
      });
    });
  }

  function assertAccess(): void {
    const { access } = store.getState();
    if (!isGranted(access) || !access.isServiceEnabled) {
      throw new Error(`Cannot read the position with access ${JSON.stringify(access)}`);
    }
  }

  return {
    store,
    setAccess,
    setPromptAnswer: (promptAnswer) => store.setState({ promptAnswer }),
    setHasFix: (hasFix) => store.setState({ hasFix }),
    setPosition(coordinates) {
      const position = { headingDegrees: null, ...coordinates };
      store.setState({ position });
      if (store.getState().hasFix) positionEmitter.emit(position);
    },

    getAccess: async () => store.getState().access,
    async requestForegroundPermission() {
      const { access, promptAnswer } = store.getState();
      if (access.permission === 'undetermined') {
        setAccess({ permission: promptAnswer === 'denied' ? 'denied' : 'foreground' });
      }
      return store.getState().access;
    },
    async requestBackgroundPermission() {
      const { access, promptAnswer } = store.getState();
      if (isGranted(access) && promptAnswer === 'background') {
        setAccess({ permission: 'background' });
      }
      return store.getState().access;
    },
    async getCurrentPosition() {
      assertAccess();
      if (!store.getState().hasFix) await waitForFix();
      return store.getState().position;
    },
    async watchPosition(listener) {
      assertAccess();
      const { hasFix, position } = store.getState();
      if (hasFix) listener(position);
      return positionEmitter.subscribe(listener);
    },
  };
}
