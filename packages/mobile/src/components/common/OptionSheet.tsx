// A Sheet that lists `options`. Pressing an option closes it.

import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Row } from './Row';
import { Sheet } from './Sheet';

export interface SheetOption {
  label: string;
  description?: string;
  icon?: LucideIcon;
  isDestructive?: boolean;
  isSelected?: boolean;
  onPress: () => void;
}

interface OptionSheetProps {
  title: string;
  message?: string;
  options: SheetOption[];
  onClose: () => void;
}

export function OptionSheet({
  title,
  message,
  options,
  onClose,
}: OptionSheetProps) {
  return (
    <Sheet title={title} message={message} onClose={onClose}>
      <View style={styles.options}>
        {options.map(option => (
          <Row
            key={option.label}
            title={option.label}
            subtitle={option.description}
            titleColor={option.isDestructive ? 'disputed' : 'text'}
            isSelected={option.isSelected}
            leading={
              option.icon && (
                <IconTile
                  icon={option.icon}
                  tone={option.isDestructive ? 'disputed' : 'primary'}
                />
              )
            }
            trailing={
              option.isSelected && (
                <Icon icon={Check} color="primary" strokeWidth={2.6} />
              )
            }
            onPress={() => {
              onClose();
              option.onPress();
            }}
          />
        ))}
      </View>
      <Button label="Cancel" variant="neutral" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Cancels the rows' own padding, so that they align with the title.
  options: { marginHorizontal: -14 },
});
