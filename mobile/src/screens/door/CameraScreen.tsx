import { useIsFocused, useNavigation } from '@react-navigation/native';
import { CameraView, type BarcodeSettings } from 'expo-camera';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Text } from '../../components';
import { colors, spacing } from '../../constants';
import { prepareQrDecoder } from '../../helpers/qrDecoder';
import { useStayAwake } from '../../hooks/useStayAwake';
import { CameraHelp } from './CameraHelp';
import { useCameraAccess } from './useCameraAccess';
import { useCodeGate, type GateOptions } from './useCodeGate';
import { Viewfinder } from './Viewfinder';

const QR_ONLY: BarcodeSettings = { barcodeTypes: ['qr'] };

prepareQrDecoder();

interface Props extends GateOptions {
  title: string;
  subtitle?: string;
  hint: string;
  isChecking: boolean;
  /** Shown at the bottom, with or without a camera. */
  children?: ReactNode;
}

export function CameraScreen({
  title,
  subtitle,
  hint,
  isChecking,
  children,
  ...gate
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const { state, tryAgain, onBroken } = useCameraAccess();
  const isLive = useIsFocused() && state === 'granted';
  const [isTorchOn, setTorchOn] = useState(false);
  const [onSighting, notice] = useCodeGate(gate);
  useStayAwake();

  return (
    <View style={styles.screen}>
      {isLive && (
        <CameraView
          style={StyleSheet.absoluteFill}
          facing="back"
          enableTorch={isTorchOn}
          barcodeScannerSettings={QR_ONLY}
          onBarcodeScanned={({ data }) => onSighting(data)}
          onMountError={onBroken}
        />
      )}
      <View style={[styles.bar, { marginTop: top }]}>
        <IconButton
          icon="close"
          label={t('common.close')}
          onPress={() => navigation.goBack()}
        />
        <View style={styles.titles}>
          <Text
            role="heading"
            variant="bodyStrong"
            color="white"
            numberOfLines={2}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="small" color="white">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {isLive && (
          <IconButton
            icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
            color={isTorchOn ? 'amber' : 'white'}
            label={t(
              isTorchOn ? 'door.camera.torchOff' : 'door.camera.torchOn',
            )}
            onPress={() => setTorchOn(!isTorchOn)}
          />
        )}
      </View>
      {state === 'asking' || state === 'granted' ? (
        <Viewfinder
          hint={notice ? t(`door.camera.${notice}`) : hint}
          isWarning={notice === 'foreign'}
          isChecking={isChecking}
        />
      ) : (
        <CameraHelp state={state} onTryAgain={tryAgain} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.night },
  bar: {
    zIndex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 6,
  },
  titles: {
    flex: 1,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
});
