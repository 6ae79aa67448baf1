import { createTheme, type TypographyStyle } from '@mui/material';
import {
  ON_PHONE,
  TOUCH_TARGET,
  colors,
  fontSizes,
  radii,
  tones,
} from './tokens';

const heading = (fontSize: string, fontWeight = 700): TypographyStyle => ({
  fontSize,
  fontWeight,
  lineHeight: 1.25,
});

export const theme = createTheme({
  palette: {
    primary: { main: colors.primary, dark: colors.violet },
    secondary: {
      main: tones.info.tint,
      dark: colors.onBrandSoft,
      contrastText: colors.primary,
    },
    error: { main: tones.bad.ink },
    success: { main: tones.good.ink },
    text: { primary: colors.text, secondary: colors.softText },
    background: { default: colors.page },
    divider: colors.divider,
  },
  breakpoints: { values: { xs: 0, sm: 600, md: 760, lg: 1100, xl: 1400 } },
  typography: {
    fontFamily: 'Figtree, system-ui, sans-serif',
    h1: heading(fontSizes.title, 800),
    h2: heading(fontSizes.lead),
    h3: heading(fontSizes.body),
    body1: { fontSize: fontSizes.body },
    body2: { fontSize: fontSizes.small },
    subtitle1: { fontSize: fontSizes.body, fontWeight: 700, lineHeight: 1.35 },
    subtitle2: { fontSize: fontSizes.small, fontWeight: 700, lineHeight: 1.35 },
    caption: { fontSize: fontSizes.caption, fontWeight: 700, lineHeight: 1.4 },
    button: {
      fontSize: fontSizes.body,
      fontWeight: 700,
      textTransform: 'none',
    },
  },
  components: {
    MuiCssBaseline: {
      styleOverrides: {
        body: { overflowWrap: 'break-word' },
        'a:focus-visible, .MuiButtonBase-root.Mui-focusVisible': {
          outline: `2px solid ${colors.accent}`,
          outlineOffset: 2,
        },
      },
    },
    MuiTypography: {
      defaultProps: {
        variantMapping: { subtitle1: 'p', subtitle2: 'p', caption: 'p' },
      },
    },
    MuiStack: { defaultProps: { useFlexGap: true } },
    MuiButtonBase: { defaultProps: { disableRipple: true } },
    MuiButton: {
      defaultProps: { variant: 'contained', disableElevation: true },
      styleOverrides: {
        root: {
          minHeight: TOUCH_TARGET,
          padding: '8px 20px',
          borderRadius: radii.sheet,
          lineHeight: 1.25,
          flexShrink: 0,
        },
        sizeSmall: { padding: '8px 14px', fontSize: fontSizes.small },
      },
    },
    MuiIconButton: {
      styleOverrides: { root: { width: TOUCH_TARGET, height: TOUCH_TARGET } },
    },
    MuiLink: {
      defaultProps: { underline: 'hover' },
      styleOverrides: { root: { fontWeight: 700 } },
    },
    MuiOutlinedInput: {
      styleOverrides: {
        root: { borderRadius: radii.input, backgroundColor: colors.fill },
        input: {
          padding: '12px 14px',
          '&::placeholder': { color: colors.muted, opacity: 1 },
        },
        multiline: { padding: '12px 14px', textarea: { padding: 0 } },
        notchedOutline: { borderColor: colors.border },
      },
    },
    MuiSwitch: {
      styleOverrides: {
        root: { width: 64, height: TOUCH_TARGET, padding: 8 },
        switchBase: {
          padding: 11,
          '&.Mui-checked': { color: colors.page },
          '&.Mui-checked + .MuiSwitch-track': { opacity: 1 },
        },
        thumb: { width: 22, height: 22, boxShadow: 'none' },
        track: {
          borderRadius: radii.sheet,
          backgroundColor: colors.muted,
          opacity: 0.75,
        },
      },
    },
    MuiTabs: {
      styleOverrides: {
        root: { boxShadow: `inset 0 -1px ${colors.border}` },
        indicator: { height: 3, backgroundColor: colors.accent },
      },
    },
    MuiTab: {
      styleOverrides: {
        root: {
          color: colors.muted,
          '&.MuiTab-root.Mui-focusVisible': { outlineOffset: -4 },
        },
      },
    },
    MuiTableCell: {
      styleOverrides: {
        root: { padding: '12px 16px', borderColor: colors.divider },
        head: {
          padding: '10px 16px',
          color: colors.softText,
          backgroundColor: colors.fill,
          fontWeight: 700,
          whiteSpace: 'nowrap',
        },
      },
    },
    MuiLinearProgress: {
      styleOverrides: {
        root: { height: 6, borderRadius: 3, backgroundColor: tones.info.tint },
        bar: { borderRadius: 3, backgroundColor: colors.violet },
      },
    },
    MuiSkeleton: {
      styleOverrides: {
        root: { backgroundColor: tones.plain.tint },
        rounded: { borderRadius: radii.card },
      },
    },
    MuiBackdrop: {
      styleOverrides: { root: { backgroundColor: colors.scrim } },
    },
    MuiDialog: {
      styleOverrides: {
        paper: { borderRadius: radii.sheet },
        paperFullWidth: {
          [ON_PHONE]: {
            alignSelf: 'flex-end',
            width: '100%',
            margin: 0,
            borderBottomLeftRadius: 0,
            borderBottomRightRadius: 0,
          },
        },
        paperFullScreen: { borderRadius: 0 },
      },
    },
    MuiDialogTitle: {
      styleOverrides: {
        root: {
          ...heading(fontSizes.heading),
          padding: '24px 24px 12px',
          color: colors.primary,
        },
      },
    },
    MuiSnackbarContent: {
      styleOverrides: {
        root: {
          borderRadius: radii.badge,
          backgroundColor: colors.noticePanel,
          fontSize: fontSizes.body,
          fontWeight: 600,
        },
      },
    },
  },
});
