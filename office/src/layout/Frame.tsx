import {
  AppBar,
  Box,
  Button,
  Drawer,
  IconButton,
  Stack,
  Toolbar,
  useMediaQuery,
} from '@mui/material';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useIsOffline } from 'react-admin';
import { IoMenuOutline } from 'react-icons/io5';
import { Callout } from '../components/Callout';
import { commonTexts } from '../i18n/commonTexts';
import { useTexts } from '../i18n/language';
import { colors } from '../theme/tokens';
import { SideMenu, Wordmark } from './SideMenu';

const MENU_WIDTH = 236;

/** The menu stands beside the page on a desk, and behind a button on a tablet. */
export function Frame({ children }: { children: ReactNode }): ReactElement {
  const t = useTexts(commonTexts);
  const isWide = useMediaQuery((theme) => theme.breakpoints.up('lg'), {
    noSsr: true,
  });
  const isOffline = useIsOffline();
  const [isMenuOpen, setMenuOpen] = useState(false);
  const main = useRef<HTMLElement>(null);
  const closeMenu = (): void => setMenuOpen(false);
  return (
    <Box sx={{ pl: isWide ? `${MENU_WIDTH}px` : 0 }}>
      <Button
        color="secondary"
        onClick={() => main.current?.focus()}
        sx={{
          position: 'fixed',
          left: 8,
          top: -60,
          zIndex: 'tooltip',
          '&:focus': { top: 8 },
        }}
      >
        {t.skipToContent}
      </Button>
      {!isWide && (
        <AppBar position="sticky" elevation={0}>
          <Toolbar sx={{ gap: 1 }}>
            <IconButton
              color="inherit"
              edge="start"
              aria-label={t.openMenu}
              onClick={() => setMenuOpen(true)}
            >
              <IoMenuOutline size={28} />
            </IconButton>
            <Wordmark />
          </Toolbar>
        </AppBar>
      )}
      <Drawer
        variant={isWide ? 'permanent' : 'temporary'}
        open={isMenuOpen}
        onClose={closeMenu}
        slotProps={{
          paper: {
            'aria-label': isWide ? undefined : t.menu,
            sx: {
              width: MENU_WIDTH,
              border: 0,
              color: colors.onBrand,
              bgcolor: colors.primary,
            },
          },
        }}
      >
        <SideMenu onChoose={closeMenu} />
      </Drawer>
      <Stack
        component="main"
        ref={main}
        tabIndex={-1}
        spacing={2.5}
        sx={{
          maxWidth: 1200,
          mx: 'auto',
          p: { xs: 2, sm: 3, lg: 4 },
          outline: 0,
        }}
      >
        {isOffline && <Callout tone="warn">{t.offline}</Callout>}
        {children}
      </Stack>
    </Box>
  );
}
