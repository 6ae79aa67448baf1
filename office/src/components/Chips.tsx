import { Button } from '@mui/material';
import type { ReactElement } from 'react';
import { useSearchParams } from 'react-router-dom';
import { commonTexts } from '../i18n/commonTexts';
import { useTexts } from '../i18n/language';
import { colors } from '../theme/tokens';
import { Row } from './Row';

export interface Choice<Value extends string> {
  options: readonly Value[];
  value: Value;
  choose(value: Value): void;
}

/** A choice kept in the page's address, so that it can be linked to. The first option is the default. */
export function useChoice<Value extends string>(
  name: string,
  options: readonly [Value, ...Value[]],
): Choice<Value> {
  const [search, setSearch] = useSearchParams();
  return {
    options,
    value: options.find((option) => option === search.get(name)) ?? options[0],
    choose: (value) =>
      setSearch(
        { ...Object.fromEntries(search), [name]: value },
        { replace: true },
      ),
  };
}

interface ChipsProps<Value extends string> {
  label?: string;
  choice: Choice<Value>;
  names: Record<Value, string>;
}

export function Chips<Value extends string>({
  label,
  choice,
  names,
}: ChipsProps<Value>): ReactElement {
  const t = useTexts(commonTexts);
  return (
    <Row role="group" aria-label={label ?? t.show} spacing={1} wrap>
      {choice.options.map((option) => {
        const chosen = option === choice.value;
        return (
          <Button
            key={option}
            size="small"
            color={chosen ? 'primary' : 'secondary'}
            aria-pressed={chosen}
            onClick={() => choice.choose(option)}
            sx={[
              { px: 2 },
              !chosen && {
                color: colors.text,
                '&:not(:hover)': { bgcolor: colors.fill },
              },
            ]}
          >
            {names[option]}
          </Button>
        );
      })}
    </Row>
  );
}
