import { Button, ScreenScrollView, ScreenTitle } from '@hearthfile/ui';
import type { ReactNode } from 'react';

import { Page } from '../common/Page';
import { usePickActions } from '../documents/usePickActions';
import { useAppNavigation } from '../navigation/routes';
import { ScanIllustration } from './ScanIllustration';

export function ScanScreen(): ReactNode {
  const navigation = useAppNavigation();
  const pickActions = usePickActions((pickedFiles) =>
    navigation.navigate('ScanFlow', { pickedFiles }),
  );
  const buttons = pickActions.map((action, index) => (
    <Button key={action.label} variant={index === 0 ? 'primary' : 'secondary'} {...action} />
  ));
  return (
    <Page name="Scan" footer={buttons}>
      <ScreenScrollView>
        <ScreenTitle variant="display" title="Scan" />
        <ScanIllustration />
        <ScreenTitle
          variant="title"
          title="Add a document"
          subtitle="Licenses, passports, insurance cards, prescriptions and vaccination records are read right on this phone."
        />
      </ScreenScrollView>
    </Page>
  );
}
