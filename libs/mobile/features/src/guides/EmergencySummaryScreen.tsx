import { buildEmergencySummary } from '@hearthfile/pdf';
import { Button, ScreenScrollView, ScreenTitle } from '@hearthfile/ui';
import { isEqual } from 'es-toolkit';
import Printer from 'lucide-react-native/icons/printer';
import { type ReactNode, useState } from 'react';

import { useToday } from '../app/useToday';
import { FallbackPage, Page } from '../common/Page';
import { useProfileContent } from '../export/useProfileContent';
import type { ScreenProps } from '../navigation/routes';
import { MissingTypesCard } from './MissingTypesCard';
import { RevealSwitch } from './RevealSwitch';
import { SummaryBlock } from './SummaryBlock';

export function EmergencySummaryScreen({
  route,
  navigation,
}: ScreenProps<'EmergencySummary'>): ReactNode {
  const { profileId } = route.params;
  const today = useToday();
  const query = useProfileContent(profileId);
  const [isRevealed, setIsRevealed] = useState(false);
  if (!query.data) return <FallbackPage query={query} />;

  const maskedSummary = buildEmergencySummary(query.data, { today, isRevealed: false });
  const revealedSummary = buildEmergencySummary(query.data, { today, isRevealed: true });
  const hasSensitiveValues = !isEqual(maskedSummary, revealedSummary);
  const { subtitle, blocks } = isRevealed ? revealedSummary : maskedSummary;

  function openPreview(): void {
    navigation.navigate('PdfPreview', {
      profileId,
      request: { kind: 'emergencySummary', isRevealed },
    });
  }

  return (
    <Page
      name="Emergency"
      footer={<Button label="Print or share" icon={Printer} onPress={openPreview} />}
    >
      <ScreenScrollView>
        <ScreenTitle title={query.data.profile.name} subtitle={subtitle} />
        {blocks.map((block, index) => (
          <SummaryBlock key={index} block={block} />
        ))}
        {hasSensitiveValues && <RevealSwitch isOn={isRevealed} onChange={setIsRevealed} />}
        <MissingTypesCard content={query.data} />
      </ScreenScrollView>
    </Page>
  );
}
