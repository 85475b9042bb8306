import { BackHandler } from 'react-native';

export interface BackButtonService {
  /** Only the listener added last receives a press. Returns a function that removes it. */
  addPressListener(listener: () => void): () => void;
}

export const deviceBackButton: BackButtonService = {
  addPressListener(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
};
