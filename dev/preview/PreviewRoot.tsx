import { useState } from 'react';
import { Button, StyleSheet, View } from 'react-native';

import type { DevRuntime } from '../controls/createDevRuntime';
import { DevApp } from '../controls/DevApp';

export function PreviewRoot({ runtime }: { runtime: DevRuntime }) {
  const [areControlsOpen, setAreControlsOpen] = useState(false);
  return (
    <View style={StyleSheet.absoluteFill}>
      <Button title="Dev controls" color="#3b3742" onPress={() => setAreControlsOpen(true)} />
      <DevApp
        runtime={runtime}
        areControlsOpen={areControlsOpen}
        onCloseControls={() => setAreControlsOpen(false)}
      />
    </View>
  );
}
