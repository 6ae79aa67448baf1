import { useState, type ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { TextVariant } from '../../constants';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Sheet } from '../feedback/Sheet';
import { CheckRow } from '../rows/CheckRow';
import { ListGroup } from '../rows/ListGroup';
import type { Choice } from './Choice';
import { Touchable } from './Touchable';

interface Props<Value> extends Choice<Value> {
  shown: string;
  variant: TextVariant;
  style: StyleProp<ViewStyle>;
}

/** A select whose options open in a sheet. */
export function SheetSelect<Value>({
  label,
  options,
  value,
  onChange,
  shown,
  variant,
  style,
}: Props<Value>): ReactElement {
  const [isOpen, setOpen] = useState(false);

  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={shown}
        onPress={() => setOpen(true)}
        style={[style, styles.box]}
      >
        <Text variant={variant} numberOfLines={1} style={styles.shown}>
          {shown}
        </Text>
        <Icon name="chevron-down" size={18} color="text" />
      </Touchable>
      <Sheet visible={isOpen} title={label} onClose={() => setOpen(false)}>
        <ListGroup plain>
          {options.map((option) => (
            <CheckRow
              key={option.label}
              role="radio"
              title={option.label}
              value={option.value === value}
              onChange={() => {
                setOpen(false);
                onChange(option.value);
              }}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center' },
  shown: { flex: 1 },
});
