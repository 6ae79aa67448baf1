import { fullName } from '@arengo/contract/accounts';
import { Box, Stack, Typography, styled } from '@mui/material';
import type { ReactElement } from 'react';
import { IoLogOutOutline } from 'react-icons/io5';
import { NavLink } from 'react-router-dom';
import { areas } from '../areas';
import { SIGN_OUT_PATH } from '../auth/pages';
import { Mark } from '../components/Mark';
import { Row } from '../components/Row';
import { commonTexts } from '../i18n/commonTexts';
import { useLanguage, useTexts } from '../i18n/language';
import { TOUCH_TARGET, colors, radii } from '../theme/tokens';
import { LanguageSwitch } from './LanguageSwitch';
import { useMay, useOffice } from './OfficeContext';

const MenuLink = styled(NavLink)({
  display: 'flex',
  alignItems: 'center',
  gap: 12,
  minHeight: TOUCH_TARGET,
  padding: '4px 14px',
  borderRadius: radii.badge,
  color: colors.onBrand,
  fontWeight: 600,
  textDecoration: 'none',
  svg: { flexShrink: 0 },
  '&:hover': { backgroundColor: colors.onBrandWash },
  '&.active': {
    color: colors.primary,
    backgroundColor: colors.page,
    fontWeight: 700,
  },
});

export function Wordmark(): ReactElement {
  const t = useTexts(commonTexts);
  return (
    <Row>
      <Mark width={48} />
      <div>
        <Typography variant="h2" component="p">
          Arengo
        </Typography>
        <Typography variant="caption" sx={{ color: colors.onBrandAccent }}>
          {t.office}
        </Typography>
      </div>
    </Row>
  );
}

export function SideMenu({ onChoose }: { onChoose(): void }): ReactElement {
  const t = useTexts(commonTexts);
  const language = useLanguage();
  const { me } = useOffice();
  const may = useMay();
  return (
    <Stack component="header" spacing={1} sx={{ flex: 1, p: 1.5 }}>
      <Box sx={{ px: 1.5, py: 2 }}>
        <Wordmark />
      </Box>
      <Stack
        component="nav"
        aria-label={t.menu}
        spacing={0.25}
        sx={{ flex: 1 }}
      >
        {areas
          .filter(({ access }) => may(access))
          .map(({ name, texts, icon: Icon, activeIcon: ActiveIcon }) => (
            <MenuLink key={name} to={`/${name}`} onClick={onChoose}>
              {({ isActive }) => (
                <>
                  {isActive ? (
                    <ActiveIcon size={22} aria-hidden />
                  ) : (
                    <Icon size={22} aria-hidden />
                  )}
                  {texts[language].area}
                </>
              )}
            </MenuLink>
          ))}
      </Stack>
      <LanguageSwitch />
      <MenuLink to={SIGN_OUT_PATH} onClick={onChoose}>
        <IoLogOutOutline size={22} aria-hidden />
        <Box sx={{ minWidth: 0 }}>
          {t.signOut}
          <Typography variant="body2" noWrap sx={{ color: colors.onBrandSoft }}>
            {fullName(me)}
          </Typography>
        </Box>
      </MenuLink>
    </Stack>
  );
}
