import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '@/theme';

import { AppDialog } from './AppDialog';
import { AppText } from './AppText';
import { Button } from './Button';
import type { ChoiceProps } from './choice';
import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';
import { ScalePressable } from './ScalePressable';

interface ChoiceRowProps<Value> extends ChoiceProps<Value> {
  title: string;
  icon?: IconName;
  /** Shown in the dialog, above the options. */
  description?: string;
}

/** A row that shows the selected option and opens a dialog to change it. */
export function ChoiceRow<Value>({
  title,
  icon,
  description,
  options,
  value,
  onChange,
}: ChoiceRowProps<Value>) {
  const { t } = useTranslation();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const closeDialog = () => setIsDialogVisible(false);

  return (
    <>
      <ListRow
        title={title}
        icon={icon}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setIsDialogVisible(true)}
      />
      <AppDialog
        isVisible={isDialogVisible}
        title={title}
        onDismiss={closeDialog}
        buttons={<Button variant="text" label={t('common.cancel')} onPress={closeDialog} />}
      >
        {description !== undefined && <AppText color="onSurfaceVariant">{description}</AppText>}
        <View role="radiogroup">
          {options.map((option) => {
            const isSelected = option.value === value;
            return (
              <ScalePressable
                key={option.label}
                role="radio"
                aria-checked={isSelected}
                onPress={() => {
                  closeDialog();
                  onChange(option.value);
                }}
                style={styles.option}
              >
                <Icon
                  name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                  color={isSelected ? 'primary' : 'onSurfaceVariant'}
                />
                <AppText variant="bodyLarge" style={styles.label}>
                  {option.label}
                </AppText>
              </ScalePressable>
            );
          })}
        </View>
      </AppDialog>
    </>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
  },
  label: { flex: 1 },
});
