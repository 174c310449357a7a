import { useController } from 'react-hook-form';

import { FieldError } from './FieldFrame.js';
import { tones } from '../../styles/index.js';
import { Card } from '../Card.js';
import { Tile } from '../Icon.js';
import { Column, Row } from '../Layout.js';
import { SegmentedControl } from '../SegmentedControl.js';
import { CheckMark, OptionRow } from '../Selection.js';
import { Text } from '../Text.js';
import { Touchable } from '../Touchable.js';
import { useRevealingRef } from './use-revealing-ref.js';

function useSingleChoice({ control, name, onChange }) {
  const { field, fieldState } = useController({ control, name });

  function selectValue(value) {
    if (value === field.value) return;
    field.onChange(value);
    onChange?.(value);
  }

  return { field, fieldState, selectValue };
}

export function CheckboxField({ control, name, label, onChange }) {
  const { field, fieldState, selectValue } = useSingleChoice({ control, name, onChange });
  const { value } = field;
  return (
    <Column gap={null}>
      <Touchable
        ref={useRevealingRef(field.ref)}
        role="checkbox"
        aria-checked={value}
        onPress={() => selectValue(!value)}
      >
        <Row gap="md">
          <CheckMark isChecked={value} />
          <Text variant="label">{label}</Text>
        </Row>
      </Touchable>
      <FieldError message={fieldState.error?.message} />
    </Column>
  );
}

export function SwitchField({ control, name, icon, label, detail, onChange }) {
  const { field, selectValue } = useSingleChoice({ control, name, onChange });
  return (
    <OptionRow
      role="switch"
      leading={<Tile icon={icon} tone={tones.neutral} />}
      title={label}
      detail={detail}
      isChecked={field.value}
      onPress={() => selectValue(!field.value)}
    />
  );
}

export function SegmentedField({ control, name, onChange, ...props }) {
  const { field, fieldState, selectValue } = useSingleChoice({ control, name, onChange });
  return (
    <Column ref={useRevealingRef(field.ref)} gap="xs">
      <SegmentedControl value={field.value} onChange={selectValue} {...props} />
      <FieldError message={fieldState.error?.message} />
    </Column>
  );
}

/** One card per option ({ value, icon, label, detail, content? }); the chosen one shows `content`. */
export function RadioCardsField({ control, name, options, onChange }) {
  const { field, fieldState, selectValue } = useSingleChoice({ control, name, onChange });
  return (
    <Column ref={useRevealingRef(field.ref)}>
      {options.map(({ value, icon, label, detail, content }) => {
        const isChecked = value === field.value;
        return (
          <Card key={value} isSelected={isChecked}>
            <OptionRow
              leading={<Tile icon={icon} tone={isChecked ? tones.accent : tones.neutral} />}
              title={label}
              detail={detail}
              isChecked={isChecked}
              onPress={() => selectValue(value)}
            />
            {isChecked && content}
          </Card>
        );
      })}
      <FieldError message={fieldState.error?.message} />
    </Column>
  );
}
