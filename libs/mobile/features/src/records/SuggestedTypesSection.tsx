import { Card, IconTile, Row, Section } from '@hearthfile/ui';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { useAppNavigation } from '../navigation/routes';
import { type SuggestionContext, useSuggestedTypes } from './useSuggestedTypes';

export function SuggestedTypesSection({
  title,
  ...context
}: SuggestionContext & { title: string }): ReactNode {
  const navigation = useAppNavigation();
  const recordTypes = useSuggestedTypes(context);
  if (recordTypes.length === 0) return null;

  const profileId = context.profile.id;
  return (
    <Section title={title}>
      <Card>
        {recordTypes.map(({ code, label }) => (
          <Row
            key={code}
            leading={<IconTile icon={Plus} />}
            title={label}
            aria-label={`Add ${label}`}
            onPress={() => navigation.navigate('NewRecord', { profileId, typeCode: code })}
          />
        ))}
      </Card>
    </Section>
  );
}
