import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Toast } from '../feedback/ToastHost';
import { Coverable, CoverContext } from '../layout/Coverable';

interface Props {
  onClose(): void;
  children: ReactNode;
}

/** A native window above the app. It has no tab bar, and needs its own gestures, lock cover and toast. */
export function SheetWindow({ onClose, children }: Props): ReactElement {
  const isCovered = useContext(CoverContext) !== null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={isCovered ? BackHandler.exitApp : onClose}
    >
      <BottomTabBarHeightContext value={undefined}>
        <GestureHandlerRootView>
          <Coverable>
            {children}
            <Toast isCopy />
          </Coverable>
        </GestureHandlerRootView>
      </BottomTabBarHeightContext>
    </Modal>
  );
}
