import type { Access, Localized } from '@arengo/contract/core';
import type { ComponentType } from 'react';
import type { IconType } from 'react-icons';
import { useParams } from 'react-router-dom';

/** One entry of the menu, with its pages. */
export interface Area {
  /** The first part of its addresses. */
  name: string;
  access: Access;
  /** `area` is its name in the menu. */
  texts: Localized<{ area: string }>;
  icon: IconType;
  activeIcon: IconType;
  /** By the rest of the address: `''`, `'new'`, `':id'`. */
  pages: Record<string, ComponentType>;
}

/** The `:id` of the page's address, as an endpoint takes it. */
export function useIdInAddress(): { params: { id: string } } {
  const { id = '' } = useParams();
  return { params: { id } };
}
