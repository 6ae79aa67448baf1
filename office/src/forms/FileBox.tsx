import { FILE_TYPES, type UploadRules } from '@arengo/contract/core';
import { Box, CircularProgress } from '@mui/material';
import type { ReactElement, ReactNode, Ref } from 'react';
import { IoCloudUploadOutline } from 'react-icons/io5';
import { Disc } from '../components/Disc';
import { Row } from '../components/Row';
import { TwoLines } from '../components/TwoLines';
import { commonTexts } from '../i18n/commonTexts';
import { useTexts } from '../i18n/language';
import { useFormat } from '../layout/OfficeContext';
import { colors, radii, tones } from '../theme/tokens';

interface FileBoxProps {
  id: string;
  describedBy: string;
  error: boolean;
  inputRef: Ref<HTMLInputElement>;
  rules: UploadRules;
  /** What stands for the file that is there now. */
  chosen?: { icon: ReactNode; name?: string };
  busy?: boolean;
  onChoose(file: File): unknown;
}

/** The browser's own input, stretched unseen over the box, takes the clicks, keys and drops. */
export function FileBox({
  id,
  describedBy,
  error,
  inputRef,
  rules,
  chosen,
  busy,
  onChoose,
}: FileBoxProps): ReactElement {
  const t = useTexts(commonTexts);
  const format = useFormat();
  const invitation = chosen ? t.chooseAnotherFile : t.chooseFile;
  const icon = chosen?.icon ?? (
    <Disc>
      <IoCloudUploadOutline />
    </Disc>
  );
  const limits = [
    ...rules.types.map((type) => FILE_TYPES[type]),
    t.upTo(format.fileSize(rules.maxBytes)),
  ].join(', ');
  return (
    <Box
      sx={{
        position: 'relative',
        p: 2,
        overflowWrap: 'anywhere',
        border: `1px dashed ${error ? tones.bad.ink : colors.muted}`,
        borderRadius: radii.input,
        bgcolor: colors.fill,
        '&:hover': { bgcolor: colors.hover },
        '&:has(:focus-visible)': { outline: `2px solid ${colors.violet}` },
        input: {
          position: 'absolute',
          inset: 0,
          width: '100%',
          opacity: 0,
          cursor: 'pointer',
        },
      }}
    >
      <Row>
        {busy ? <CircularProgress aria-label={t.loading} /> : icon}
        <TwoLines
          main={busy ? t.loading : (chosen?.name ?? invitation)}
          detail={chosen?.name ? invitation : limits}
        />
      </Row>
      <input
        id={id}
        ref={inputRef}
        type="file"
        title=""
        accept={rules.types.join()}
        disabled={busy}
        aria-invalid={error}
        aria-describedby={describedBy}
        onChange={({ target }) => {
          const file = target.files?.[0];
          // Otherwise choosing the same file again, once mended, would change nothing.
          target.value = '';
          if (file) onChoose(file);
        }}
      />
    </Box>
  );
}
