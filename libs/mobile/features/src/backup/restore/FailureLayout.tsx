import { Button, EmptyState, Screen, ScreenScrollView, useAnnouncement } from '@hearthfile/ui';
import type { ComponentProps, ReactNode } from 'react';

import { useAppNavigation } from '../../navigation/routes';

interface FailureLayoutProps extends ComponentProps<typeof EmptyState> {
  buttons: ReactNode;
}

/** The layout of a restore failure. Its last button navigates back to the restore points. */
export function FailureLayout({ buttons, ...contentProps }: FailureLayoutProps): ReactNode {
  const navigation = useAppNavigation();
  useAnnouncement(contentProps.title);
  return (
    <Screen
      footer={
        <>
          {buttons}
          <Button variant="plain" label="Choose another backup" onPress={navigation.goBack} />
        </>
      }
    >
      <ScreenScrollView>
        <EmptyState palette="warning" {...contentProps} />
      </ScreenScrollView>
    </Screen>
  );
}
