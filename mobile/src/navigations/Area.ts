import type { Access } from '@arengo/contract/core';
import type { ComponentType } from 'react';
import type { IconName } from '../components/basics/Icon';
import type { TextKey } from '../i18n';
import type { ScreenName, ScreenProps, StackParams, TabName } from './params';

/** Screens for a `visitor` leave the stack at sign-in, and private ones at sign-out. */
export type ScreenAccess = Access | 'visitor';

export interface ScreenEntry<Name extends ScreenName> {
  component: ComponentType<ScreenProps<Name>>;
  /** Its link, after arengo:// or /app/. */
  path: string;
  /** Left out, the screen needs a signed-in person. */
  access?: ScreenAccess;
}

export type MoreGroup = 'activity' | 'team' | 'movement' | 'account';

/** A row of the More tab, shown to those who may open its screen. */
export interface MoreEntry {
  group: MoreGroup;
  icon: IconName;
  label: TextKey;
  screen: {
    [Name in ScreenName]: undefined extends StackParams[Name] ? Name : never;
  }[ScreenName];
}

export interface AreaParts {
  screens: { [Name in ScreenName]?: ScreenEntry<Name> };
  tabs?: Partial<Record<TabName, ComponentType>>;
  more?: MoreEntry[];
  /** Shown at the right of every tab's header. */
  headerAction?: ComponentType;
  /** Shown at the top of Home. */
  homePanel?: ComponentType;
  /** Mounted for as long as the app runs, once it can navigate. */
  background?: ComponentType;
}

/** Everything that one area of the product adds to the app's frame. */
export interface Area<Params> extends AreaParts {
  screens: AreaParts['screens'] & Record<keyof Params, unknown>;
}
