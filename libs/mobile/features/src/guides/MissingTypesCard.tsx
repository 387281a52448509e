import { toMidSentenceCase } from '@hearthfile/domain';
import { listMissingEmergencyTypes, type ProfileContent } from '@hearthfile/pdf';
import { Card, Row } from '@hearthfile/ui';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { useAppNavigation } from '../navigation/routes';

export function MissingTypesCard({ content }: { content: ProfileContent }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Card>
      {listMissingEmergencyTypes(content).map(({ code, label }) => (
        <Row
          key={code}
          icon={Plus}
          title={`Add ${toMidSentenceCase(label)}`}
          titleColor="accent"
          onPress={() =>
            navigation.navigate('NewRecord', { profileId: content.profile.id, typeCode: code })
          }
        />
      ))}
    </Card>
  );
}
