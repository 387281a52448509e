import { getGuideDefinition, type GuideSectionCode, listGuideSections } from '@hearthfile/pdf';
import { Button, Card, FormScrollView, ScreenTitle, Section, TextField } from '@hearthfile/ui';
import { xor } from 'es-toolkit';
import FileText from 'lucide-react-native/icons/file-text';
import { type ReactNode, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';

import { useToday } from '../app/useToday';
import { DiscardGuard } from '../common/DiscardGuard';
import { FallbackTaskScreen, TaskScreen } from '../common/TaskScreen';
import { useProfileContent } from '../export/useProfileContent';
import type { ScreenProps } from '../navigation/routes';
import { ProfileAvatar } from '../profiles/ProfileAvatar';
import { GuideSectionRow } from './GuideSectionRow';
import { RevealSwitch } from './RevealSwitch';

export function GuideBuilderScreen({ route, navigation }: ScreenProps<'GuideBuilder'>): ReactNode {
  const { profileId } = route.params;
  const today = useToday();
  const query = useProfileContent(profileId);
  // Storing the unchecked sections makes a section checked as soon as it gets its first record.
  const [uncheckedCodes, setUncheckedCodes] = useState<GuideSectionCode[]>([]);
  const [note, setNote] = useState('');
  const [isRevealed, setIsRevealed] = useState(false);
  const sections = useMemo(
    () => (query.data ? listGuideSections(query.data, today) : []),
    [query.data, today],
  );
  if (!query.data) return <FallbackTaskScreen title="Guide" query={query} />;

  const { profile } = query.data;
  const recipient = profile.kind === 'pet' ? 'sitter' : 'caregiver';
  const hasNote = note.trim() !== '';
  const checkedSections = sections.filter(
    ({ code, summary }) => summary !== null && !uncheckedCodes.includes(code),
  );

  function openPreview(): void {
    const selection = { sectionCodes: checkedSections.map(({ code }) => code), note, isRevealed };
    Keyboard.dismiss();
    navigation.navigate('PdfPreview', { profileId, request: { kind: 'guide', selection } });
  }

  return (
    <TaskScreen
      title={getGuideDefinition(profile).title}
      footer={
        <Button
          label="Preview guide"
          icon={FileText}
          isDisabled={checkedSections.length === 0 && !hasNote}
          onPress={openPreview}
        />
      }
    >
      <FormScrollView>
        <ScreenTitle
          variant="title"
          title={profile.name}
          subtitle={`Everything a ${recipient} needs, on paper`}
          leading={<ProfileAvatar profile={profile} size="header" />}
        />
        <Section title="Sections">
          <Card>
            {sections.map((section) => (
              <GuideSectionRow
                key={section.code}
                section={section}
                isChecked={checkedSections.includes(section)}
                onToggle={() => setUncheckedCodes((codes) => xor(codes, [section.code]))}
                onAdd={() =>
                  navigation.navigate('NewRecord', { profileId, typeCode: section.primaryTypeCode })
                }
              />
            ))}
          </Card>
        </Section>
        {checkedSections.some(({ hasSensitiveValues }) => hasSensitiveValues) && (
          <RevealSwitch isOn={isRevealed} onChange={setIsRevealed} />
        )}
        <TextField
          kind="multiline"
          label={`Note for the ${recipient}`}
          value={note}
          onChange={setNote}
        />
      </FormScrollView>
      <DiscardGuard
        isActive={hasNote}
        title="Discard your note?"
        message="The note is only for this guide, so it isn’t saved."
      />
    </TaskScreen>
  );
}
