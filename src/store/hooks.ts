import { useDispatch, useSelector, useStore } from 'react-redux';
import type { Dispatch, State, Store } from '.';

export const useStoreDispatch = useDispatch.withTypes<Dispatch>();
export const useStoreState = useSelector.withTypes<State>();
export const useWholeStore = useStore.withTypes<Store>();
