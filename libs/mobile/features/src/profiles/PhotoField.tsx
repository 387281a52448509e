import type { FileSource } from '@hearthfile/device';
import { type Attachment, getProfileTint, type ProfileKind } from '@hearthfile/domain';
import { importPhoto } from '@hearthfile/scanning';
import { ActionSheet, Avatar, createStyles, Text, Touchable } from '@hearthfile/ui';
import Camera from 'lucide-react-native/icons/camera';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';

import { useServices } from '../app/AppRuntime';
import { useFormField } from '../common/useFormField';
import { buildSourceActions } from '../documents/buildSourceActions';
import { useShowImportError } from '../documents/ImportErrorHost';
import { useImageUri } from '../documents/useImageUri';

export function PhotoField({ kind }: { kind: ProfileKind }): ReactNode {
  const styles = useStyles();
  const services = useServices();
  const showImportError = useShowImportError();
  const { value: photo, onChange: setPhoto } = useFormField<Attachment | null>('photo');
  const { data: imageUri } = useImageUri(photo, 'original');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function pickPhoto(source: FileSource): Promise<void> {
    const [pickedFile] = await services.filePicker.pickFiles(source, 1);
    if (pickedFile) setPhoto(await importPhoto(services, pickedFile));
  }

  const label = photo ? 'Change photo' : 'Add photo';
  const sourceActions = buildSourceActions(
    ['camera', 'photoLibrary'],
    (source) => void pickPhoto(source).catch(showImportError),
  );
  const removeAction = {
    label: 'Remove photo',
    icon: Trash,
    isDestructive: true,
    onPress: () => setPhoto(null),
  };
  return (
    <>
      <Touchable onPress={() => setIsSheetOpen(true)} style={styles.button}>
        <Avatar
          size="editor"
          palette={getProfileTint({ kind, name: '' })}
          fallback={Camera}
          imageUri={imageUri}
        />
        <Text variant="secondary" weight="semibold" color="accent">
          {label}
        </Text>
      </Touchable>
      {isSheetOpen && (
        <ActionSheet
          title={label}
          actions={photo ? [...sourceActions, removeAction] : sourceActions}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  button: {
    alignSelf: 'center',
    alignItems: 'center',
    gap: spacing.sm,
    padding: 6,
    borderRadius: radii.card,
  },
}));
