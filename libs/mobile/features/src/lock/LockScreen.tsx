import {
  AppMark,
  Banner,
  Button,
  createStyles,
  Screen,
  ScreenScrollView,
  Text,
  useSystemBack,
} from '@hearthfile/ui';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';
import { BackHandler, View } from 'react-native';

import { useLockState, useServices } from '../app/AppRuntime';
import { useLockMethod } from './useLockMethod';

export function LockScreen(): ReactNode {
  const styles = useStyles();
  const { systemSettings } = useServices();
  const { icon } = useLockMethod();
  const { lockMethod, hasAuthenticationFailed, isAuthenticating, unlockVault } = useLockState(
    (state) => state,
  );
  // Otherwise the back gesture would reach the navigator below the gate.
  useSystemBack(() => BackHandler.exitApp());

  const isPasscodeRequired = hasAuthenticationFailed || lockMethod === 'unavailable';
  const footer = (
    <>
      {isPasscodeRequired && (
        <Banner
          isAlert
          tone="warning"
          icon={ShieldAlert}
          message="Set up a device passcode to open your vault"
        />
      )}
      <Button
        variant="security"
        icon={icon}
        label="Unlock"
        isBusy={isAuthenticating}
        onPress={() => void unlockVault()}
      />
      {isPasscodeRequired && (
        <Button
          variant="secondary"
          label="Open settings"
          onPress={() => void systemSettings.openAppSettings()}
        />
      )}
    </>
  );

  return (
    <Screen footer={footer}>
      <ScreenScrollView>
        <View style={styles.logo}>
          <AppMark size={96} />
          <Text role="heading" variant="heading" style={styles.name}>
            Hearthfile
          </Text>
          <Text variant="secondary" color="textMuted">
            Your vault is locked
          </Text>
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  logo: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingTop: spacing.xl,
  },
  name: { marginTop: 20 },
}));
