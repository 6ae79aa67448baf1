import { Avatar } from '@mui/material';
import type { ReactElement } from 'react';
import { Mark } from '../../components/Mark';
import { colors, radii, tones } from '../../theme/tokens';

export function Thumbnail({ url }: { url: string | null }): ReactElement {
  return (
    <Avatar
      alt=""
      src={url ?? undefined}
      sx={{
        width: 80,
        height: 56,
        borderRadius: radii.input,
        color: colors.primary,
        bgcolor: tones.info.tint,
      }}
    >
      <Mark width={40} />
    </Avatar>
  );
}
