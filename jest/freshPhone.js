import AsyncStorage from '@react-native-async-storage/async-storage';

import { makeRoom } from './storage';

const mockStores = [];

// Notes every store that the app makes, so that no test inherits another's state.
jest.mock('zustand', () => {
  const zustand = jest.requireActual('zustand');
  const create = (initial) => {
    const store = zustand.create(initial);
    mockStores.push(store);
    return store;
  };
  return { ...zustand, create };
});

beforeEach(async () => {
  mockStores.forEach((store) => store.setState(store.getInitialState(), true));
  makeRoom();
  await AsyncStorage.clear();
  jest.clearAllMocks();
});
