import {
  createContext,
  useContext,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard } from 'react-native';
import { useStack } from '@/navigation/useStack';
import type { Verdict } from './verdict';

/** Why the one scanner screen was opened. It closes when `judge` answers null. */
export interface ScanPurpose {
  title: string;
  hint: string;
  judge(codes: string[]): Verdict | Promise<Verdict>;
}

// A purpose holds a function, which a route's parameters must not.
const PurposeContext = createContext<ScanPurpose | null>(null);
const SetPurposeContext = createContext<(purpose: ScanPurpose) => void>(
  () => {},
);

export function ScanPurposeProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [purpose, setPurpose] = useState<ScanPurpose | null>(null);
  return (
    <SetPurposeContext value={setPurpose}>
      <PurposeContext value={purpose}>{children}</PurposeContext>
    </SetPurposeContext>
  );
}

export function useScanPurpose(): ScanPurpose {
  const purpose = useContext(PurposeContext);
  if (!purpose) {
    throw new Error('Open the scanner with useOpenScanner');
  }
  return purpose;
}

export function useOpenScanner(): (purpose: ScanPurpose) => void {
  const stack = useStack();
  const setPurpose = useContext(SetPurposeContext);
  return purpose => {
    Keyboard.dismiss();
    setPurpose(purpose);
    stack.navigate('Scanner');
  };
}
