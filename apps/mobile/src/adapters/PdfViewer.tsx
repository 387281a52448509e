import type { PdfViewerProps } from '@hearthfile/ui';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';

import { toFileUri } from './paths';

export function PdfViewer(props: PdfViewerProps): ReactElement {
  const { path, accessibilityLabel, backgroundColor, onError } = props;
  return (
    <View accessibilityLabel={accessibilityLabel} style={styles.fill}>
      <Pdf
        source={{ uri: toFileUri(path) }}
        trustAllCerts={false}
        renderActivityIndicator={() => <ActivityIndicator />}
        style={[styles.fill, { backgroundColor }]}
        onError={onError}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
