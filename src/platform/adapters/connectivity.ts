import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../types';

// Left on, NetInfo would keep probing an address of Google's.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity: Connectivity = {
  watch: listener =>
    // Null means not known yet, and a request is then worth trying.
    NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
