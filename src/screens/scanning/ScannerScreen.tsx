import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  Button,
  Column,
  Header,
  KEYBOARDS,
  Notice,
  Row,
  Screen,
  TextBox,
  useBottomInset,
} from '@/components';
import type { ScreenProps } from '@/navigation/types';
import { usePlatform } from '@/platform/environment';
import { colors, spacing } from '@/theme';
import { CameraPane } from './CameraPane';
import { useScanPurpose } from './scanPurpose';
import { TorchButton } from './TorchButton';
import { useCamera } from './useCamera';
import { useJudging } from './useJudging';
import { Viewfinder } from './Viewfinder';

export function ScannerScreen({
  navigation,
}: ScreenProps<'Scanner'>): ReactElement {
  const { t } = useTranslation();
  const { haptics } = usePlatform();
  const purpose = useScanPurpose();
  const camera = useCamera();
  const paddingBottom = useBottomInset() + spacing.between;
  const [isTyping, setIsTyping] = useState(false);
  const judging = useJudging(verdict => {
    haptics.play(verdict ? 'refused' : 'accepted');
    // The purpose may have opened another screen itself, or the person may have left.
    if (!verdict && navigation.isFocused()) {
      navigation.goBack();
    }
  });

  function judge(codes: string[]): void {
    judging.run(() => purpose.judge(codes));
  }

  return (
    <Screen background="viewfinder">
      <CameraPane
        camera={camera}
        isBusy={judging.isBusy}
        onSighting={({ inView }) => judge(inView)}
      />
      <Header
        title={purpose.title}
        subtitle={purpose.hint}
        exit="close"
        background="viewfinderControl"
        actions={<TorchButton camera={camera} />}
      />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.middle}
      >
        <View style={styles.half} />
        <Viewfinder camera={camera} isBusy={judging.isBusy} />
        <View style={styles.half}>
          {judging.notice && <Notice {...judging.notice} />}
        </View>
      </ScrollView>
      <View style={[styles.bottom, { paddingBottom }]}>
        {isTyping || camera.problem ? (
          <TypedCode
            autoFocus={isTyping}
            isBusy={judging.isBusy}
            onSubmit={code => judge([code])}
          />
        ) : (
          <Button
            label={t('scanning.typeInstead')}
            icon={KeyboardIcon}
            look="glass"
            onPress={() => setIsTyping(true)}
          />
        )}
      </View>
    </Screen>
  );
}

interface TypedCodeProps {
  autoFocus: boolean;
  isBusy: boolean;
  onSubmit(code: string): void;
}

function TypedCode({
  autoFocus,
  isBusy,
  onSubmit,
}: TypedCodeProps): ReactElement {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  return (
    <Row gap="small">
      <Column grows>
        <TextBox
          {...KEYBOARDS.code}
          label={t('scanning.typedCode')}
          placeholder={t('scanning.typedCode')}
          autoFocus={autoFocus}
          value={code}
          onChange={setCode}
          onSubmitEditing={() => onSubmit(code)}
        />
      </Column>
      <Button
        label={t('scanning.use')}
        isCompact
        isBusy={isBusy}
        isDisabled={code.trim() === ''}
        onPress={() => onSubmit(code)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, gap: spacing.side, paddingHorizontal: spacing.side },
  // Both halves start as high as a short notice, so the frame stays put when one appears.
  half: { flexGrow: 1, minHeight: 84 },
  bottom: {
    paddingTop: spacing.between,
    paddingHorizontal: spacing.side,
    backgroundColor: colors.viewfinderControl,
  },
});
