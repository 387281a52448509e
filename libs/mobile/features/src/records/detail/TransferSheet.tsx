import { formatList, getShortName } from '@hearthfile/domain';
import { Button, Card, CheckboxRow, RadioRow, Sheet, useShowToast } from '@hearthfile/ui';
import type { ProfileSummary } from '@hearthfile/vault';
import { xor } from 'es-toolkit';
import { type ReactNode, useState } from 'react';

import { useVaultMutation } from '../../app/vaultQueries';
import { ProfileAvatar } from '../../profiles/ProfileAvatar';

const MODES = {
  copy: {
    verb: 'Copy',
    pastTense: 'Copied',
    method: 'copyRecord',
    message: 'Each copy has the same details and documents, and can be changed on its own.',
  },
  move: {
    verb: 'Move',
    pastTense: 'Moved',
    method: 'moveRecord',
    message: 'Its documents, reminder and history move with it.',
  },
} as const;

interface TransferSheetProps {
  mode: keyof typeof MODES;
  recordId: string;
  targets: readonly ProfileSummary[];
  onClose: () => void;
}

/** Copies a record to any number of profiles, or moves it to one. */
export function TransferSheet({ mode, recordId, targets, onClose }: TransferSheetProps): ReactNode {
  const { verb, pastTense, method, message } = MODES[mode];
  const showToast = useShowToast();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const { mutate: transferRecord, isPending } = useVaultMutation(
    (vault, profiles: ProfileSummary[]) =>
      Promise.all(profiles.map(({ id }) => vault.records[method](recordId, id))),
    (_results, profiles) => {
      onClose();
      showToast({ message: `${pastTense} to ${formatList(profiles.map(getShortName))}` });
    },
  );

  return (
    <Sheet title={`${verb} to`} message={message} onClose={onClose}>
      <Card>
        {targets.map((profile) => {
          const rowProps = {
            title: profile.name,
            leading: <ProfileAvatar profile={profile} size="row" />,
          };
          const isSelected = selectedIds.includes(profile.id);
          return mode === 'copy' ? (
            <CheckboxRow
              key={profile.id}
              {...rowProps}
              checked={isSelected}
              onChange={() => setSelectedIds(xor(selectedIds, [profile.id]))}
            />
          ) : (
            <RadioRow
              key={profile.id}
              {...rowProps}
              isSelected={isSelected}
              onPress={() => setSelectedIds([profile.id])}
            />
          );
        })}
      </Card>
      <Button
        label={`${verb} record`}
        isDisabled={selectedIds.length === 0}
        isBusy={isPending}
        onPress={() => transferRecord(targets.filter(({ id }) => selectedIds.includes(id)))}
      />
      <Button variant="plain" label="Cancel" onPress={onClose} />
    </Sheet>
  );
}
