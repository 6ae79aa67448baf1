import { OutlinedInput, debounce } from '@mui/material';
import { useMemo, useState, type ReactElement } from 'react';
import { useStore } from 'react-admin';
import { IoSearchOutline } from 'react-icons/io5';
import { TYPING_PAUSE_MS } from '../forms/useSettled';
import { TOUCH_TARGET } from '../theme/tokens';

const LONGEST_SEARCH = 140;

interface Search {
  text: string;
  setText(text: string): void;
}

/** Kept while the office is open, but out of the address: a name must not end up in a history or a log. */
export function useSearch(list: string): Search {
  const [text, setText] = useStore(`search.${list}`, '');
  return { text, setText };
}

export function SearchBox({
  label,
  search,
}: {
  label: string;
  search: Search;
}): ReactElement {
  const [typed, setTyped] = useState(search.text);
  const searchSoon = useMemo(
    () => debounce(search.setText, TYPING_PAUSE_MS),
    [search.setText],
  );
  return (
    <OutlinedInput
      type="search"
      value={typed}
      placeholder={label}
      onChange={({ target }) => {
        setTyped(target.value);
        searchSoon(target.value.trim());
      }}
      startAdornment={<IoSearchOutline size={22} aria-hidden />}
      inputProps={{ 'aria-label': label, maxLength: LONGEST_SEARCH }}
      sx={{
        flex: '1 1 220px',
        maxWidth: { sm: 340 },
        ml: 'auto',
        height: TOUCH_TARGET,
      }}
    />
  );
}
