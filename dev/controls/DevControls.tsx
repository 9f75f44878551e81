import moment from 'moment';
import { useState } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { Button, HelperText, RadioButton, Switch, Text, TextInput } from 'react-native-paper';

import { LATE_FIX_DELAY_MS, LOCATION_MODES, type LocationMode } from '../fakes/fakeLocation';
import type { DevSettings } from './devSettings';

const DATE_TIME_FORMAT = 'YYYY-MM-DD HH:mm';

const LOCATION_LABELS: Record<LocationMode, string> = {
  granted: 'Normal',
  denied: 'Permission denied',
  off: 'Switched off',
  never: 'No fix',
  late: `Fix after ${LATE_FIX_DELAY_MS / 1000} s`,
};

interface DevControlsProps {
  settings: DevSettings;
  onChange: (settings: DevSettings) => void;
  onClose: () => void;
}

function formatClock(offsetMs: number): string {
  return moment().add(offsetMs, 'ms').format(DATE_TIME_FORMAT);
}

export function DevControls({ settings, onChange, onClose }: DevControlsProps) {
  const [clockText, setClockText] = useState(() => formatClock(settings.clockOffsetMs));
  const typedTime = moment(clockText.trim(), [DATE_TIME_FORMAT, 'YYYY-MM-DD'], true);

  function setClockOffset(clockOffsetMs: number) {
    setClockText(formatClock(clockOffsetMs));
    onChange({ ...settings, clockOffsetMs });
  }

  return (
    <Modal onRequestClose={onClose}>
      <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
        <View style={styles.row}>
          <Text variant="titleLarge">Dev controls</Text>
          <Button onPress={onClose}>Close</Button>
        </View>

        <TextInput
          mode="outlined"
          label="Clock"
          accessibilityLabel="Clock"
          value={clockText}
          error={!typedTime.isValid()}
          onChangeText={setClockText}
        />
        <HelperText type="info">{DATE_TIME_FORMAT}. The time is optional.</HelperText>
        <View style={styles.row}>
          <Button
            mode="contained"
            disabled={!typedTime.isValid()}
            onPress={() => setClockOffset(typedTime.diff(moment()))}
          >
            Set clock
          </Button>
          <Button onPress={() => setClockOffset(0)}>Use real time</Button>
        </View>

        <View style={styles.row}>
          <Text variant="titleMedium">Offline</Text>
          <Switch
            accessibilityLabel="Offline"
            value={settings.isOffline}
            onValueChange={(isOffline) => onChange({ ...settings, isOffline })}
          />
        </View>

        <Text variant="titleMedium">Location</Text>
        {LOCATION_MODES.map((locationMode) => (
          <RadioButton.Item
            key={locationMode}
            label={LOCATION_LABELS[locationMode]}
            value={locationMode}
            status={locationMode === settings.locationMode ? 'checked' : 'unchecked'}
            onPress={() => onChange({ ...settings, locationMode })}
          />
        ))}
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 16, paddingVertical: 56 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 64,
  },
});
