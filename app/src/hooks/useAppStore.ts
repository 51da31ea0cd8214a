import { useStore } from 'react-redux';
import type { AppStore } from '../store/createStore';

export const useAppStore = useStore.withTypes<AppStore>();
