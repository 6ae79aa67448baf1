import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  CheckRow,
  FormError,
  ListGroup,
  Sheet,
  Text,
} from '../../../components';
import { useSavePreferences, type Preferences } from './useSavePreferences';

interface Props<Choice> {
  title: string;
  hint: string;
  choices: Choice[];
  nameOf: (choice: Choice) => string;
  /** Adds a first row that ticks or clears them all. */
  allLabel?: string;
  saved: Choice[];
  toPreferences: (chosen: Choice[]) => Preferences;
  onClose: () => void;
}

/** Mounted only while open, so that it always starts from what is saved. */
export function ChoicesSheet<Choice extends string>({
  title,
  hint,
  choices,
  nameOf,
  allLabel,
  saved,
  toPreferences,
  onClose,
}: Props<Choice>): ReactElement {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState(saved);
  const [save, failure] = useSavePreferences(onClose);

  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      footer={
        <>
          <FormError message={failure} />
          <Button
            write
            label={t('common.save')}
            onPress={() => save(toPreferences(chosen))}
          />
        </>
      }
    >
      <Text variant="small" color="textSoft">
        {hint}
      </Text>
      <ListGroup plain>
        {allLabel ? (
          <CheckRow
            title={allLabel}
            value={chosen.length === choices.length}
            onChange={(isWanted) => setChosen(isWanted ? choices : [])}
          />
        ) : null}
        {choices.map((choice) => (
          <CheckRow
            key={choice}
            title={nameOf(choice)}
            value={chosen.includes(choice)}
            onChange={(isWanted) =>
              setChosen(
                choices.filter((other) =>
                  other === choice ? isWanted : chosen.includes(other),
                ),
              )
            }
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
